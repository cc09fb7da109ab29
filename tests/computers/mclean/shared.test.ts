import { describeFamily } from '../../support/familySuite';

describeFamily('mclean');
