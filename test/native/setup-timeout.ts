// With a cold Babel cache, the first test of a file also compiles the React Native modules that it loads.
jest.setTimeout(300_000);
