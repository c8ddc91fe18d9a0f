@font-face {
  font-family: 'Bitter-Bold';
  src: url('../../assets/fonts/Bitter-Bold.ttf');
}

@font-face {
  font-family: 'Figtree-Regular';
  src: url('../../assets/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: 'Figtree-SemiBold';
  src: url('../../assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: 'Figtree-Bold';
  src: url('../../assets/fonts/Figtree-Bold.ttf');
}

@font-face {
  font-family: 'antfill';
  src: url('@ant-design/icons-react-native/fonts/antfill.ttf');
}

@font-face {
  font-family: 'antoutline';
  src: url('@ant-design/icons-react-native/fonts/antoutline.ttf');
}
