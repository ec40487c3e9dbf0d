import { Controller, Get, Header, HttpStatus, NotFoundException, Param, Res } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { InputError, parseShareCode } from '@tramo/domain';
import type { Response } from 'express';
import { Access } from '../auth/access.decorator.ts';
import { InjectConfig } from '../config/config.module.ts';
import type { Config } from '../config/config.ts';
import { renderInvalidLinkPage, renderSharePage, SHARE_PAGE_POLICY } from './share-page.view.ts';

@Controller()
@Access('public')
export class ShareController {
  constructor(@InjectConfig() private readonly config: Config) {}

  /** Reads no agreement, so the page reveals neither its terms nor whether the code exists. */
  @Get('a/:shareCode')
  @Header('Content-Security-Policy', SHARE_PAGE_POLICY)
  @ApiOperation({ summary: 'Get the page that a share link shows without the app' })
  getSharePage(
    @Param('shareCode') shareCode: string,
    @Res({ passthrough: true }) response: Response,
  ): string {
    try {
      // Parsed as a link, which may end with the punctuation of the sentence around it.
      return renderSharePage(parseShareCode(`/a/${shareCode}`), this.config);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      response.status(HttpStatus.NOT_FOUND);
      return renderInvalidLinkPage();
    }
  }

  @Get('.well-known/apple-app-site-association')
  @ApiOperation({ summary: 'Get the association file for iOS universal links' })
  getAppleAssociation(): object {
    const { IOS_APP_ID } = this.config;
    if (!IOS_APP_ID) throw new NotFoundException();
    return { applinks: { details: [{ appIDs: [IOS_APP_ID], components: [{ '/': '/a/*' }] }] } };
  }

  @Get('.well-known/assetlinks.json')
  @ApiOperation({ summary: 'Get the association file for Android App Links' })
  getAndroidAssociation(): object[] {
    const { ANDROID_PACKAGE, ANDROID_CERT_FINGERPRINTS } = this.config;
    if (!ANDROID_PACKAGE || ANDROID_CERT_FINGERPRINTS.length === 0) throw new NotFoundException();
    const target = {
      namespace: 'android_app',
      package_name: ANDROID_PACKAGE,
      sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  }
}
