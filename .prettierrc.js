module.exports = {
  arrowParens: 'avoid',
  bracketSpacing: false,
  printWidth: 100,
  singleQuote: true,
};
