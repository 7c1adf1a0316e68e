.banner {
  --tone: var(--primary);
  padding: 14px 16px;
  background: var(--primary-tint);
}
.banner :is(h1, a) {
  color: var(--tone);
}
.banner p + p {
  margin-top: 6px;
}
.banner.caution {
  --tone: var(--caution);
  background: var(--caution-tint);
}
.banner.danger {
  --tone: var(--danger);
  background: var(--danger-tint);
}
.banner.emergency,
.banner.emergency a {
  --tone: var(--on-primary);
  background: var(--danger);
  color: var(--on-primary);
  font-weight: 500;
}
.caution-text {
  color: var(--caution);
}
.danger-text {
  color: var(--danger);
  font-weight: 600;
}

figure {
  position: relative;
  height: clamp(260px, 70vw, 400px);
  background: var(--surface);
}
#outline,
#outline svg,
#map {
  position: absolute;
  width: 100%;
  height: 100%;
}
figure:not(.has-map) :is(#map, figcaption) {
  visibility: hidden;
}
#map .maplibregl-ctrl-group button {
  width: 44px;
  height: 44px;
}
figcaption {
  position: absolute;
  right: 6px;
  bottom: 6px;
  margin-left: 6px;
  padding: 0 6px;
  border-radius: 8px;
  background: var(--surface);
  color: var(--text-secondary);
  font-size: 11px;
}
#outline polyline {
  fill: none;
  stroke: var(--primary);
  stroke-width: 4;
  stroke-linecap: round;
  stroke-linejoin: round;
}
#outline circle {
  fill: var(--secondary);
  stroke: var(--surface);
}
#outline .start {
  fill: var(--surface);
  stroke: var(--text);
  stroke-width: 2;
}
#outline text {
  fill: var(--text-secondary);
  font-size: 12px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 12px;
}
.coordinates {
  min-height: 44px;
  padding-left: 12px;
  border-radius: 12px;
  background: var(--page);
}
#coordinates {
  font-variant-numeric: tabular-nums;
  user-select: all;
}
#copy {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.button.tonal {
  background: var(--primary-tint);
  color: var(--primary);
}
.updated {
  margin: 0 24px;
  text-align: center;
}

.timeline {
  padding: 0;
  list-style: none;
}
.timeline li {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 12px;
  padding: 5px 0 5px 22px;
}
.timeline li > :first-child {
  flex: 1 1 7rem;
}
.timeline li::before,
.timeline li::after {
  content: '';
  position: absolute;
  top: 0.7em;
}
.timeline li:not(:last-child)::before {
  left: 4px;
  height: 100%;
  border-left: 2px solid var(--hairline);
}
.timeline li::after {
  left: 0;
  width: 6px;
  height: 6px;
  border: 2px solid;
  border-radius: 50%;
  background: currentColor;
  color: var(--secondary);
}
.timeline .expected::after {
  background: var(--surface);
}
.timeline .danger-text::after {
  color: var(--danger);
}
.timeline time {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}

@media print {
  body {
    background: none;
  }
  #map,
  #copy,
  figcaption {
    display: none;
  }
  figure {
    height: 260px;
  }
  .card,
  .banner,
  .button {
    border: 1px solid var(--hairline);
    box-shadow: none;
    print-color-adjust: exact;
  }
}
