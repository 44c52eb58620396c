// An app never exits, so its timers outlive a test: a notice's, a poll's, a cached query's five
// minutes. They must not keep Jest's worker alive.
for (const name of ['setTimeout', 'setInterval']) {
  globalThis[name] = new Proxy(globalThis[name], {
    apply: (start, _, parameters) => start(...parameters).unref(),
  })
}
