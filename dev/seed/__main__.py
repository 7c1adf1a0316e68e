"""Fills a development system with the dataset that SEED_DATASET names: real or demo.

`prepare` writes the elevation source and the basemap archive, and needs no database.
`load` runs the production importers.
"""

import argparse
import importlib
import os

import django

if __name__ == "__main__":
    parser = argparse.ArgumentParser(prog="python -m dev.seed", description=__doc__)
    parser.add_argument("action", choices=["prepare", "load"])
    action = parser.parse_args().action
    dataset_name = os.environ.get("SEED_DATASET")
    if dataset_name not in ("real", "demo"):
        parser.error(f"SEED_DATASET must be real or demo, got {dataset_name!r}")

    # The modules below import models, which needs the app registry.
    django.setup()
    from dev.seed.loading import load_dataset

    dataset = importlib.import_module(f"dev.seed.{dataset_name}_dataset")
    dataset.prepare_files()
    if action == "load":
        load_dataset(dataset_name, dataset.list_steps())
