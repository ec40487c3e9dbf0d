import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreatePayoutsTables1799366400010 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(``);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(``);
  }
}
