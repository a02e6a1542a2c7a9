/** A Babel plugin that compiles `import()` to `require()`, since Jest's CommonJS runtime rejects `import()`. */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      call.replaceWith(
        template.expression.ast`Promise.resolve().then(() => require(${call.node.arguments[0]}))`,
      );
    },
  },
});
