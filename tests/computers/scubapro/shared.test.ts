import { describeFamily } from '../../support/familySuite';

describeFamily('scubapro');
