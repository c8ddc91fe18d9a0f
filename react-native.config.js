module.exports = {
  // Linked into both native projects by `npm run link:fonts`.
  assets: [
    './assets/fonts',
    './node_modules/@ant-design/icons-react-native/fonts',
  ],
};
