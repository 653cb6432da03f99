module.exports = {
  '*.{js,mjs,ts,tsx,json}': 'eslint --fix --max-warnings 0 --no-warn-ignored',
};
