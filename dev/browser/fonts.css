@font-face {
  font-family: BIZUDPGothic-Regular;
  src: url('../../app/assets/fonts/BIZUDPGothic-Regular.ttf');
}
@font-face {
  font-family: BIZUDPGothic-Bold;
  src: url('../../app/assets/fonts/BIZUDPGothic-Bold.ttf');
}
