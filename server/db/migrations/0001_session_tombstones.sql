CREATE TABLE "session_tombstones" (
	"token_hash" text PRIMARY KEY NOT NULL
);
