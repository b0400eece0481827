// Gradle and Xcode run this before a release build, which could reach no other kind of server.
import {readJson} from './repository.js';

const {apiUrl} = readJson('app/app.json');

if (!URL.canParse(apiUrl) || !apiUrl.startsWith('https://')) {
  // Xcode lists a line that starts with "error:" among the build's errors.
  console.error(
    `error: A release needs your server's HTTPS address as "apiUrl" in app/app.json, such as "https://shop.example.com". It is now ${JSON.stringify(apiUrl)}.`,
  );
  process.exit(1);
}
