import { describeFamily } from '../../support/familySuite';

describeFamily('suunto');
