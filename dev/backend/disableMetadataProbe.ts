// The emulator sets K_SERVICE. Google's auth library takes it as proof of running in the cloud,
// ignores METADATA_SERVER_DETECTION, and calls the metadata address.
delete process.env.K_SERVICE;
