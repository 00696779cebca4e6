import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table photos (
      subject_id text collate "C" not null,
      file_hash text not null,
      sort_index integer not null,
      author text not null,
      licence text not null,
      source_url text,
      primary key (subject_id, file_hash)
    );

    create table photo_downloads (
      url_hash text collate "C" primary key,
      file_hash text not null
    );
  `.execute(database);
}
