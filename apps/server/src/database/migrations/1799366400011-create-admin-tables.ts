import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAdminTables1799366400011 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(``);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(``);
  }
}
