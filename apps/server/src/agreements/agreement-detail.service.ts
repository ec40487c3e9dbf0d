import { Injectable } from '@nestjs/common';
import { parseShareCode } from '@tramo/domain';
import type { Agreement } from '@tramo/domain/schemas';
import { ApiException } from '../common/api.exception.ts';
import { InjectConfig } from '../config/config.module.ts';
import type { Config } from '../config/config.ts';
import { PreparedQueriesService } from '../database/prepared-queries.service.ts';
import { CANCELLED_MESSAGE, createNotFoundError, getPartyRole } from './agreement-access.ts';
import { DETAIL_BY_CODE_QUERY, DETAIL_BY_ID_QUERY, type DetailRow } from './agreement-detail.query.ts';
import { toAgreement } from './agreement.mapper.ts';

@Injectable()
export class AgreementDetailService {
  constructor(
    @InjectConfig() private readonly config: Config,
    private readonly queries: PreparedQueriesService,
  ) {}

  async getAgreement(publicKey: string, id: string): Promise<Agreement> {
    const [row] = await this.queries.findRows<DetailRow>(DETAIL_BY_ID_QUERY, [id]);
    const role = row && getPartyRole(row, publicKey);
    if (!role) throw createNotFoundError();
    return toAgreement(row, role, this.config.PUBLIC_URL);
  }

  /** Checks no access: the caller must be an administrator's route. */
  async getAgreementAsAdmin(id: string): Promise<Agreement> {
    const [row] = await this.queries.findRows<DetailRow>(DETAIL_BY_ID_QUERY, [id]);
    if (!row) throw createNotFoundError();
    return toAgreement(row, null, this.config.PUBLIC_URL);
  }

  /** A link opens a Draft for any holder, and any later state only for the two parties. */
  async getAgreementByCode(publicKey: string, typedCode: string): Promise<Agreement> {
    const [row] = await this.queries.findRows<DetailRow>(DETAIL_BY_CODE_QUERY, [parseShareCode(typedCode)]);
    if (!row)
      throw new ApiException(
        404,
        'agreement_not_found',
        'No agreement has this code. Check it, or ask for the link again.',
      );

    const role = getPartyRole(row, publicKey);
    if (role || row.status === 'Draft') return toAgreement(row, role, this.config.PUBLIC_URL);
    throw row.acceptedAt
      ? new ApiException(
          403,
          'agreement_private',
          'This agreement was already accepted. Only its two parties can open it.',
        )
      : new ApiException(403, 'agreement_cancelled', CANCELLED_MESSAGE);
  }
}
