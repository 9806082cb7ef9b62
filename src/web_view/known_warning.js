// tentap's page registers the same list item once for each kind of list, and Tiptap says so.
const {warn} = console;

console.warn = (message, ...rest) =>
  !/Duplicate extension names found: \['listItem'\]/.test(message) &&
  warn(message, ...rest);
