import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create table telemetry_totals (
      day date not null,
      name text not null,
      platform text not null,
      app_version text not null,
      total bigint not null,
      primary key (day, name, platform, app_version)
    );
  `.execute(database);
}
