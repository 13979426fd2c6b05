/* Shows either the cards or the notice that follows them. */
.attention-cards:empty,
.attention-cards:not(:empty) + * {
  display: none;
}
