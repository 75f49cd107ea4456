// Stands in for style sheets, which have no effect under Jest.
module.exports = {};
