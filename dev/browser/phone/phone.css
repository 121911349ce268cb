html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #1a1a1a;
  color-scheme: dark;
}
#root {
  display: flex;
  /* As on a phone, only inputs and selectable text can be selected. */
  user-select: none;
}
* {
  scrollbar-width: none;
}
/* React Native does not shrink a flex item by default. */
svg {
  flex-shrink: 0;
}
