import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateNotificationsTables1799366400009 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(``);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(``);
  }
}
