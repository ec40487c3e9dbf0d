import type { ReactNode } from 'react';
import { AgreementLoader } from '../../../../src/components/agreements/agreement-loader';
import { ShareAgreement } from '../../../../src/components/agreements/share-agreement';

export default function ShareScreen(): ReactNode {
  return <AgreementLoader>{({ agreement }) => <ShareAgreement agreement={agreement} />}</AgreementLoader>;
}
