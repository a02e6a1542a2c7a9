// The emulator sets K_SERVICE, which makes Google's auth library query the Google Cloud metadata server.
delete process.env.K_SERVICE;
