import { describeFamily } from '../../support/familySuite';

describeFamily('halcyon');
