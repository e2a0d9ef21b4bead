// Old syntax on purpose: this must run on any Node.
var version = process.versions.node.split('.').map(Number);
if (version[0] < 20 || (version[0] === 20 && version[1] < 19)) {
  console.error(
    'Focus Timer Habit needs Node 20.19 or newer, and this is ' + process.version + '.',
  );
  process.exit(1);
}
