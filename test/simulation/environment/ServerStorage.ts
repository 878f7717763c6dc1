import { cpSync, mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { Pool } from 'pg';

function replaceDirectory(sourceDirectory: string, targetDirectory: string) {
  mkdirSync(sourceDirectory, { recursive: true });
  rmSync(targetDirectory, { recursive: true, force: true });
  cpSync(sourceDirectory, targetDirectory, { recursive: true });
}

/** Empties, backs up and restores every table and photo of the server. */
export class ServerStorage {
  private readonly photoDirectory: string;
  private readonly backupDirectory: string;
  /** In creation order, which puts a table after those that it references. */
  private tables: string[] = [];

  constructor(
    private readonly pool: Pool,
    mediaDirectory: string,
  ) {
    this.photoDirectory = join(mediaDirectory, 'photos');
    this.backupDirectory = join(mediaDirectory, 'backup');
  }

  async createBackupSchema(): Promise<void> {
    const { rows } = await this.pool.query<{ relname: string }>(
      `select relname from pg_class
       where relnamespace = 'public'::regnamespace and relkind = 'r' and relname not like 'kysely%'
       order by oid`,
    );
    this.tables = rows.map(row => row.relname);
    await this.pool.query('create schema backup');
    await this.executeForEachTable(
      table => `create unlogged table backup.${table} (like ${table})`,
    );
  }

  async clearData(): Promise<void> {
    rmSync(this.photoDirectory, { recursive: true, force: true });
    await this.executeForEachTable(
      table => `delete from ${table}`,
      this.tables.toReversed(),
    );
  }

  async createBackup(): Promise<void> {
    replaceDirectory(this.photoDirectory, this.backupDirectory);
    await this.executeForEachTable(
      table =>
        `delete from backup.${table}; insert into backup.${table} table ${table}`,
    );
  }

  async restoreBackup(): Promise<void> {
    await this.clearData();
    replaceDirectory(this.backupDirectory, this.photoDirectory);
    await this.executeForEachTable(
      table => `insert into ${table} table backup.${table}`,
    );
  }

  private async executeForEachTable(
    buildStatement: (table: string) => string,
    tables = this.tables,
  ): Promise<void> {
    await this.pool.query(tables.map(buildStatement).join(';'));
  }
}
