import auth from './auth';
import bike from './bike';
import common from './common';
import fipe from './fipe';
import garage from './garage';
import health from './health';
import maintenance from './maintenance';
import media from './media';
import validation from './validation';

export default { auth, bike, common, fipe, garage, health, maintenance, media, validation };
