module.exports = {
  presets: ['babel-preset-expo'],
  // drizzle/migrations.js imports each .sql file as a string.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
