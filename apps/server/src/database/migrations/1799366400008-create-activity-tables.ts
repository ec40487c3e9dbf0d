import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateActivityTables1799366400008 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(``);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(``);
  }
}
