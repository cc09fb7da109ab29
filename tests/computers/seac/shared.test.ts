import { describeFamily } from '../../support/familySuite';

describeFamily('seac');
