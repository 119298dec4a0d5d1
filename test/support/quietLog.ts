// Tests cause failures on purpose, so the app's own log lines are left out of their output.
const { warn } = console;
console.warn = (first, ...rest) => {
  if (!/^\[[a-z][\w .-]*\] /.test(first)) warn(first, ...rest);
};
