import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateTransactionsTables1799366400005 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(``);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(``);
  }
}
