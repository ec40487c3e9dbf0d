import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSponsorshipTables1799366400006 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(``);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(``);
  }
}
