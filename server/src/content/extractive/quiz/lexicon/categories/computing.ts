const SECURITY = String.raw`
  confidentiality, integrity, availability, non-repudiation @ ^#(:| is| means| ensures)|(provides?|ensures?|protects?|protecting) (data |the )?#([.,;]| of) @ data|information|access|hash|encrypt|signature|sender
  authentication, authorization, accounting + encryption @ ^#(:| is| determines| verifies) @ identity|password|credential|permission
  AES, RSA, SHA-256, Diffie-Hellman + Base64
  WEP, WPA, WPA2, WPA3
  symmetric, asymmetric, homomorphic + quantum @ # (encryption|cryptograph|cipher|algorithm)
  public, private, session + master @ (with|using|uses) (\S+ ){1,2}# key(?! infra| crypto)
  hashing, salting, tokenization, steganography, data masking
  phishing, tailgating, shoulder surfing, dumpster diving, typosquatting
  vishing, smishing, whaling, pharming @ attack|phish|fraud|scam|target|redirect
  worm(s), trojan(s), rootkit(s), keylogger(s), logic bomb(s) @ malware|malicious|network|software|computer|program|code
  ransomware, spyware, adware + firmware, shareware
  SQL injection, cross-site scripting, buffer overflow, privilege escalation, session hijacking
  brute-force, dictionary, replay, man-in-the-middle, birthday, watering hole @ ^(in )?(an? )?# attack|(is|as|called) an? # attack
  script kiddie(s), hacktivist(s), malicious insider(s), nation-state actor(s)
  black-box, white-box, gray-box + open-source @ # test
  preventive control(s), detective control(s), corrective control(s), deterrent control(s), compensating control(s)
  administrative control(s), technical control(s), physical control(s) + financial control(s)
  mandatory, discretionary, role-based, attribute-based @ # access control
  least privilege, separation of duties, defense in depth, job rotation
  Bell-LaPadula, Biba, Clark-Wilson, Brewer-Nash @ #
  Kerberos, RADIUS, SAML, OAuth + Syslog
  IDS, IPS, SIEM, DLP, WAF + VPN
  honeypot(s), jump server(s) + load balancer(s), reverse tunnel(s) @ attacker|malware|decoy|isolat
  data owner(s), data custodian(s), data processor(s), data subject(s)
  top secret, secret, confidential, unclassified + restricted @ damage|classif @ ^#:|(as|label\w*) #[.,]
  clearing, purging, degaussing + archiving @ media|data|magnetic|overwrit
  containment, eradication, recovery, preparation @ incident|attack|malware @ ^#(:| is| involves)|# (phase|step)
  at rest, in transit, in use + at disposal @ data #
`;

const RISK_MANAGEMENT = String.raw`
  avoidance, mitigation, transference, acceptance @ risk #(:| is| means| involves)|(called|as|is) risk #|^#: .*risk
  avoid, mitigate, transfer, accept @ # (the |a )?risk @ insur|outsourc|control|tolerance|appetite
  avoided, mitigated, transferred, accepted @ risks? (is|are|be) #( by| when| if| through)
  threat, vulnerability, exploit + safeguard @ ^(an? )?#(:| is an?) @ weakness|flaw|harm|advantage
  qualitative, quantitative + comparative, retrospective @ ^(an? )?# (risk )?(analysis|assessment)
  Categorize, Select, Implement, Assess, Authorize, Monitor @ (purpose|goal) of the (RMF )?# step
  Identify, Protect, Detect, Respond, Recover @ the # function
  common control(s), hybrid control(s), system-specific control(s) + compensating control(s) @ ^(an? )?#(:| is an?)|(called|known as) (an? )?#[.,]
  RTO, RPO, MTBF, MTTR
  ALE, SLE, ARO + TCO @ loss|annual|risk|occur
  hot site(s), warm site(s), cold site(s), mobile site(s)
  full backup(s), incremental backup(s), differential backup(s), synthetic backup(s)
  business impact analysis, disaster recovery plan, business continuity plan, incident response plan @ ^(an? |the )?(?=#)
  SLA(s), NDA(s), MOU(s), SOW(s)
  elimination, substitution, engineering controls, administrative controls @ hazard
`;

const NETWORKING = String.raw`
  physical, data link, network, transport, session, presentation, application @ # layer
  TCP, UDP, ICMP, ARP
  DNS, DHCP, SNMP, SMTP, NTP, LDAP
  SSH, Telnet, FTP, RDP
  IMAP, POP3 + SMTP, SNMP, SIP
  OSPF, BGP, RIP, EIGRP
  NAT, VLAN, STP, QoS @ address|network|switch|traffic|loop
  router(s), hub(s), repeater(s), firewall(s), modem(s) @ ^(an? |the )?#(:| \w+s | are ) @ network|traffic|packet|signal
  frames, packets, segments, bits @ layer @ (called|as|into) #[.,]
  unicast, multicast, broadcast, anycast @ packet|address|traffic|host
  star, bus, ring, mesh @ # topolog
  simplex, half-duplex, full-duplex + multiplex
  LAN(s), WAN(s), PAN(s), MAN(s) @ ^(an? )?#(:| is| are| covers?| connects?| spans?)
  latency, jitter, bandwidth, attenuation, crosstalk @ ^#(:| is| refers)
  MX, CNAME, AAAA, PTR, TXT @ # record
  MAC address, IP address, subnet mask, default gateway @ ^(an? |the )?#(:| is| identifies)
  coaxial, fiber-optic, twisted-pair + ribbon @ # cabl
  circuit switching, packet switching, message switching + label switching
`;

const CLOUD = String.raw`
  infrastructure as a service, platform as a service, software as a service, function as a service
  IaaS, PaaS, SaaS, FaaS
  public cloud, private cloud, hybrid cloud, community cloud @ ^(an? |the )?#(:| is| combines| uses)
  object storage, block storage, file storage + tape storage
  region, account, zone, instance, subnet, bucket @ at the # level @ cloud|AWS|VPC|S3|resource|polic|network|enabl|defined
  availability zone(s), edge location(s), local zone(s) + placement group(s)
  elasticity, durability, agility, fault tolerance @ ^#(:| is| means) @ ability|scal|fail
  synchronous, asynchronous + manual, transactional @ (replication|cop\w+) (is|are) #|# replication
  on-demand, reserved, spot, dedicated @ # instances
  CloudWatch, CloudTrail, CloudFront, CloudFormation
  DynamoDB, Redshift, ElastiCache, Athena @ data|quer|SQL|cach
  GuardDuty, Macie, Cognito + Artifact, Inspector
  EBS, EFS, SQS, SNS, KMS
  security group(s), network ACL(s), route table(s), internet gateway(s), NAT gateway(s)
  blue-green, canary, rolling + in-place @ # (deployment|release)
`;

const PROGRAMMING = String.raw`
  JSON, XML, CSV, YAML @ format|as #|in #
  stack(s), queue(s), heap(s), linked list(s), hash table(s) @ first.in|last.in|LIFO|FIFO|data structure
  encapsulation, inheritance, polymorphism, abstraction @ ^#(:| is| lets| allows| means) @ class|object|method|implementation
  compiler(s), interpreter(s), linker(s), assembler(s), debugger(s) @ ^(an? |the )?(?=#) @ code|program
  bubble sort, merge sort, insertion sort, selection sort + radix sort
  breadth-first, depth-first, binary, linear @ # search
  unit, integration, regression, acceptance @ ^# test
  singleton, factory, observer, adapter, decorator @ # pattern
  GET, POST, PUT, DELETE, PATCH @ request|method|HTTP
  WHERE, HAVING, GROUP BY, ORDER BY @ clause|rows|quer
  inner, left, right, cross, full outer @ # join\b
  primary key(s), foreign key(s), candidate key(s), surrogate key(s)
  first, second, third, Boyce-Codd @ # normal form
  atomicity, consistency, isolation, durability @ ^#(:| is| means| ensures| guarantees) @ transaction
  deadlock, starvation, thrashing, race condition @ process|thread|lock|memory
  RAM, ROM, CPU, GPU @ ^(the )?#(:| is)
  grep, chmod, chown, mkdir, sed, awk
  standard input, standard output + command history, working directory
  supervised, unsupervised, reinforcement + transfer @ # learning
`;

export const COMPUTING = [SECURITY, RISK_MANAGEMENT, NETWORKING, CLOUD, PROGRAMMING].join('');
