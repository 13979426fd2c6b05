/* Shows either the cards or the notice that follows them. */
.attention-cards:empty,
.attention-cards:not(:empty) + * {
  display: none;
}

/* Positioned, so that its segments take clicks above the total in its centre. The first starts at the top. */
.donut-chart {
  position: relative;
  display: block;
  fill: none;
  rotate: -90deg;
}

.donut-chart circle {
  cursor: pointer;
}
