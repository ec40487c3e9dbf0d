import type { MailServer } from '@tramo/dev-mail';
import type { SessionToken } from '@tramo/domain/schemas';
import { ADMIN_EMAILS } from '../server-environment.ts';
import type { Stack } from '../stack.ts';
import { receiveCode } from './email-code.ts';
import { createHttpClient, type HttpClient, readBody } from './http.ts';

type Outcome = 'Release' | 'Refund';

/** A signed-in administrator who calls the console's API. */
export class ApiAdmin {
  private constructor(
    readonly email: string,
    readonly token: string,
    readonly http: HttpClient,
    private readonly mail: MailServer,
  ) {}

  static async signIn({ apiUrl, mail }: Stack, email: string = ADMIN_EMAILS[0]): Promise<ApiAdmin> {
    const http = createHttpClient(apiUrl);
    const code = await receiveCode(mail, email, () => readBody(http.post('/admin/auth/request', { email })));
    const { token } = await readBody(http.post<SessionToken>('/admin/auth/verify', { email, code }));
    return new ApiAdmin(email, token, createHttpClient(apiUrl, token), mail);
  }

  requestDecisionCode(milestoneId: string, outcome: Outcome): Promise<string> {
    return receiveCode(this.mail, this.email, () =>
      readBody(this.http.post(`/admin/cases/${milestoneId}/code`, { outcome })),
    );
  }

  /** Resolves when the server has queued the decision, before the network confirms it. */
  async decideCase(
    milestoneId: string,
    outcome: Outcome,
    note = 'Decided on the evidence of both sides.',
  ): Promise<void> {
    const code = await this.requestDecisionCode(milestoneId, outcome);
    await readBody(this.http.post(`/admin/cases/${milestoneId}/decision`, { outcome, note, code }));
  }
}
