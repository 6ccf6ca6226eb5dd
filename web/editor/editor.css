/* On iOS, a long press on the pad would otherwise select text or open a callout. */
body {
  -webkit-touch-callout: none;
  -webkit-user-select: none;
  user-select: none;
}

input {
  -webkit-user-select: text;
  user-select: text;
}
