// Tests cause failures on purpose, so the app's log is left out of their output.
console.info = () => {};
