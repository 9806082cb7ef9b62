/** The real time, plus however far the panel has moved it. */
export default function createClock(install) {
  const key = `clock of ${install}`;
  let ahead = Number(localStorage.getItem(key));
  return {
    now: () => Date.now() + ahead,
    move: ms => localStorage.setItem(key, (ahead += ms)),
    reset: () => localStorage.removeItem(key),
  };
}
