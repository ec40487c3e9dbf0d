export { InvalidLinkScreen as default } from '../src/components/app/invalid-link-screen';
