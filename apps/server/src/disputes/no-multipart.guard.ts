import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { getRequest } from '../auth/access.decorator.ts';
import { ApiException } from '../common/api.exception.ts';

/** Tells a client that sends a statement's files together with its text to stage them first. */
@Injectable()
export class NoMultipartGuard implements CanActivate {
  canActivate(context: ExecutionContext): boolean {
    if (!getRequest(context).is('multipart')) return true;
    throw new ApiException(
      415,
      'json_required',
      'Upload each file to POST /milestones/{id}/evidence, then send the text here as JSON, with the files’ ids as evidenceIds.',
    );
  }
}
