import { createWordSet } from './card-vocabulary';

/** Common given names. A name that is not here needs other evidence, such as the email address. */
export const GIVEN_NAMES = createWordSet(`
  aaron abby abe abigail adam adele adrian agnes ahmed aisha al alan albert alberto aldo alejandra
  alejandro alex alexander alexis alice alicia alison allan allen allison alma alvin amanda amber
  amelia amos amy ana andre andrea andres andrew andy angel angela angie anil anita ann anna anne
  annette annie anthony antonio april archie arlene arnold art arthur arturo ashley audrey austin
  ava avery barb barbara barney barry bart bea beatrice becky ben benito benjamin benny bernard
  bernice bernie bert bess beth betsy bettie betty bev beverly bill billy blair blake bo bob bobbie
  bobby bonnie boyd brad bradley brady brandon brandy brenda brent brett brian bridget britt
  brittany brooke bruce bruno bryan buck bud burt byron cal caleb calvin cameron candace carl carla
  carlos carly carmen carol carole caroline carolyn carrie carter casey cass catherine cathy cecil
  celia cesar chad chantal charlene charles charley charlie charlotte chase chelsea cheryl chet chip
  chloe chris christian christina christine christopher christy chuck cindy claire clarence clark
  claude claudia clay clayton cliff clifford clint clyde cody cole colin colleen connie connor cora
  corey cory courtney craig crystal curt curtis cynthia daisy dale dalton dan dana daniel danielle
  danny daphne darla darlene darrell darren darryl daryl dave david dawn dean deb debbie deborah
  debra dee delbert della denise dennis derek desiree dewey diana diane dianne dick diego dina dixie
  dolores dom dominic don donald donna donnie dora doreen doris dorothy dot doug douglas drew duane
  dustin dwayne dwight dylan earl earline ed eddie edith edna eduardo edward edwin eileen elaine
  eleanor elena eli elijah elise elizabeth ella ellen ellie elliot elmer elsie elvin emily emma
  emmett enrique eric erica erik erin erma ernest ernie estelle esther ethan ethel eugene eva evan
  evelyn faye felix fern fernando fiona flo floyd forrest fran frances francis francisco francois
  frank fred freddie fritz gabe gabriel gabriela gail garrett garry gary gavin gayle gene genevieve
  george georgia gerald geraldine gerard gerry gigi gil gilbert gilles gina ginny gladys glen glenda
  glenn gloria gord gordon grace grady grant greer greg gregory greta gus guy gwen hal hank hannah
  hans harold harriet harry harvey hazel heather hector heidi helen helene henry herb holly homer
  hope howard hugh hugo hunter ian ida ike ingrid irene iris irma irv isaac isabel isabelle ivan ivy
  jack jackie jacob jacqueline jacques jake james jamie jan jane janet janice janine jared jason
  javier jay jean jeanette jeanne jeannie jed jeff jeffrey jen jenna jennifer jenny jeremiah jeremy
  jerome jerry jess jesse jessica jesus jill jim jimmy jo joan joann joanna joanne jock jodi jody
  joe joel joey john johnny jolene jon jonah jonathan jordan jorge jose joseph josephine josh joshua
  josie joy joyce juan juanita jude judith judy julia julian julie june jurgen justin kara karen
  kari karl kat kate katherine kathleen kathryn kathy katie katrina kay kayla keisha keith kelly
  kelsey ken kenneth kenny kent keri kerry kevin kim kimberly kip kirk kit klaus kris krista kristen
  kristin kurt kyle lacey lana lance larry lars laura lauren lauri laurie lawrence leah lee len lena
  leo leon leona leonard leroy les leslie lester lewis liam libby lila lillian lily linda lindsay
  lindsey lisa liz lloyd logan lois lola lon lonnie loretta lori lorna lorne lorraine lottie lou
  louis louise lowell lu luc lucia lucille lucy luis luke lydia lyle lynda lynn lynne mabel mack
  madison mae maggie malcolm mandy manuel marc marcel marcia marcie marco marcus marcy margaret
  marge margie margo maria marian marianne marie marilyn mario marion marjorie mark marla marlene
  marsha martha martin marty marv marvin mary mason matt matthew maureen maurice max maxine meg
  megan mel melanie melinda melissa melody melvin meredith merle merrill mia micah michael michel
  michele michelle mickey miguel mike mildred milt milton mindy miriam mitch mitchell mo mohammed
  molly mona monica monique morgan morris murray myra myron nadine nan nancy naomi natalie natasha
  nate nathan ned neil nell nelson nettie nicholas nick nicole nina noah noel nolan nora noreen norm
  norma norman olga olivia ollie omar opal orville oscar otis otto owen pablo paco paige pam pamela
  pat patricia patrick patsy patti patty paul paula pauline pearl pedro peg peggy penny perry pete
  peter phil philip phillip phyllis pia pierre polly preston priscilla priya quinn rachel rae rafael
  raj ralph ramon ramona randall randi randy raul ray raymond reba rebecca reed reggie regina reid
  rene renee rex rhonda ricardo rich richard rick ricky rita rob robbie robert roberta roberto robin
  rocky rod rodney roger roland ron ronald ronnie rory rosa rose rosemary rosie ross roxanne roy
  ruben ruby rudy russ russell rusty ruth ryan sadie sal sally sam samantha samuel sandra sandy sara
  sarah scott sean selma sergio seth shane shannon shari sharon shawn sheila shelley shelly sherman
  sherri sherry shirley sid sidney silas simon skip sofia sonia sonja sonny sophie spencer stacey
  stacy stan stanley stella stephanie stephen steve steven stewart stu stuart sue susan susie
  suzanne sybil sylvia sylvie tad tamara tami tammy tanya tara ted teddy teresa teri terrance
  terrence terri terry tess thad thelma theo theresa thomas tiffany tim timothy tina tobias toby
  todd tom tommy toni tony tonya tracey tracy travis trent trevor trina trish troy trudy ty tyler
  val valerie vance vanessa vera vern verna vernon veronica vi vic vicki vickie vicky victor
  victoria vince vincent viola virgil virginia vivian wade wally walt walter wanda ward warren wayne
  wendell wendy wes wesley whitney wilbur will willard william willie wilma wilson winnie woody
  wyatt yolanda yusuf yves yvonne zach zachary zeke zoe
`);
