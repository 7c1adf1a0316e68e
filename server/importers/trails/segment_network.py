from collections.abc import Sequence

import numpy as np

from importers.trails.network import Nodes, TrailNetwork
from importers.trails.types import Segment


class SegmentNetwork(TrailNetwork):
    """A network that maps its nodes back to the agency's rows."""

    def __init__(self, segments: Sequence[Segment]) -> None:
        super().__init__([line for segment in segments for line in segment.lines])
        self.segments_by_line = [segment for segment in segments for _ in segment.lines]

    def get_segments(self, path: Nodes) -> list[Segment]:
        """Return the segments that `path` follows, without those that it only touches."""
        line_indexes = self.line_indexes[path]
        followed_indexes = np.unique(line_indexes[1:][np.diff(line_indexes) == 0])
        return [self.segments_by_line[index] for index in followed_indexes]
