import { describeFamily } from '../../support/familySuite';

describeFamily('divesystem');
