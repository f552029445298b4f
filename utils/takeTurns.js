/** Wraps `task` so that its calls run one at a time. Of those left waiting, only the newest runs. */
export function takeTurns(task) {
  let lastTurn = Promise.resolve();
  let newest;
  return (...args) => {
    newest = args;
    const turn = lastTurn.then(() => (args === newest ? task(...args) : undefined));
    lastTurn = turn.catch(() => {});
    return turn;
  };
}
