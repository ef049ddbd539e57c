// Answers once nothing else holds any of the files that it was sent. Only a worker can try a lock.
self.addEventListener('message', async ({ data: files }) => {
  for (const file of files) {
    const isHeld = () =>
      file.createSyncAccessHandle().then(
        (access) => access.close(),
        (error) => error.name === 'NoModificationAllowedError',
      );
    while (await isHeld()) await new Promise((resolve) => setTimeout(resolve, 25));
  }
  self.postMessage('unlocked');
});
