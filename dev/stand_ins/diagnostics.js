export default function createDiagnostics() {
  const events = [];
  return {events, record: event => events.push(event)};
}
