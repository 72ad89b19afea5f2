// For Jest. Metro applies the same preset by default in client/ and dev/.
module.exports = { presets: ['babel-preset-expo'] };
