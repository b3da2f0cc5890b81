// Jest's iOS and Android presets read this file. Metro uses the same preset by default.
module.exports = { presets: ['babel-preset-expo'] };
