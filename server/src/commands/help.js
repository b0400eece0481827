export const HELP = `Usage: fragrance-shop COMMAND

Commands
  demo                          Serve a demo shop, with products and sign-ins to try
  serve                         Serve your real shop
  add-staff --email E --name N  Add a staff account, or reset its password, which is
                                read from a prompt or from standard input
  backup FILE                   Copy the SQLite database to a new file, even while serving

Environment
  PORT, HOST         Where to listen (3000 and 127.0.0.1)
  DATA_DIR           The SQLite database's folder (in your user data directory)
  DATABASE_URL       A postgres:// address to use in place of SQLite
  TLS_CERT, TLS_KEY  PEM files with which to serve HTTPS
  TRUST_PROXY        1 behind an HTTPS proxy on a private network, or the proxies' addresses
  WEB_PREVIEW        1 to have serve offer the app's web preview under /app/`;
