// Starts the dev server, then Metro, the preview and the back office. One exiting stops them all.
const concurrently = require('concurrently');

const API_URL = `http://127.0.0.1:${process.env.PORT ?? 4000}`;
const ADDRESSES = `
  Ulofix is running. Press Ctrl-C to stop it. Test logins are in dev/README.md.

  API              ${API_URL}
  Metro            http://localhost:8081
  Browser preview  http://127.0.0.1:5173
  Back office      http://127.0.0.1:5174
`;

const { commands, result } = concurrently(
  [
    { name: 'api', command: 'go run ./dev', cwd: 'server' },
    { name: 'metro', command: 'npm run --silent start -- --no-interactive' },
    { name: 'preview', command: 'npm run --silent preview', env: { ULOFIX_API_URL: API_URL } },
    {
      name: 'admin',
      command: 'npm run --silent dev',
      cwd: 'admin',
      env: { VITE_API_URL: API_URL },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);

const [apiCommand] = commands;
apiCommand.stdout.subscribe(output => {
  if (output.includes('API listening on')) {
    console.log(ADDRESSES);
  }
});

result.catch(() => {
  process.exitCode = 1;
});
