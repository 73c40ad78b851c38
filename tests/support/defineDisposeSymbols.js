// Node 20 defines these symbols only in its main context, not in Jest's. matter.js needs them.
Symbol.dispose ??= Symbol.for('nodejs.dispose');
Symbol.asyncDispose ??= Symbol.for('nodejs.asyncDispose');
