// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const INPUT_LIMITS = {
  "RegistrationInput": {
    "email": {
      "maxLength": 254
    },
    "password": {
      "minLength": 8,
      "maxLength": 128
    },
    "displayName": {
      "minLength": 1,
      "maxLength": 60
    }
  },
  "LoginInput": {
    "email": {
      "maxLength": 254
    },
    "password": {
      "minLength": 1,
      "maxLength": 128
    }
  },
  "AccountInput": {
    "displayName": {
      "minLength": 1,
      "maxLength": 60
    }
  },
  "OAuthInput": {
    "identityToken": {
      "maxLength": 10000
    },
    "nonce": {
      "maxLength": 200
    },
    "authorizationCode": {
      "maxLength": 2000
    },
    "displayName": {
      "maxLength": 300
    }
  },
  "PasswordResetRequestInput": {
    "email": {
      "maxLength": 254
    }
  },
  "PasswordResetInput": {
    "email": {
      "maxLength": 254
    },
    "code": {
      "maxLength": 20
    },
    "password": {
      "minLength": 8,
      "maxLength": 128
    }
  },
  "TicketInput": {
    "seatText": {
      "maxLength": 60
    },
    "bookingNo": {
      "maxLength": 40
    },
    "note": {
      "maxLength": 1000
    }
  },
  "FeedbackInput": {
    "text": {
      "minLength": 10,
      "maxLength": 1000
    },
    "appVersion": {
      "maxLength": 60
    }
  },
  "DeviceInput": {
    "deviceToken": {
      "minLength": 32,
      "maxLength": 400
    },
    "timeZone": {
      "maxLength": 100
    }
  },
  "NotificationsReadInput": {},
  "TimetableImportInput": {
    "timetableText": {
      "minLength": 1,
      "maxLength": 2097152
    }
  },
  "ArtistInput": {
    "name": {
      "minLength": 1,
      "maxLength": 300
    },
    "genre": {
      "maxLength": 60
    },
    "photoUrl": {
      "maxLength": 2000
    },
    "bio": {
      "maxLength": 5000
    },
    "members": {
      "maxItems": 100,
      "name": {
        "minLength": 1,
        "maxLength": 300
      },
      "role": {
        "maxLength": 100
      }
    }
  },
  "VenueInput": {
    "name": {
      "minLength": 1,
      "maxLength": 300
    },
    "addressText": {
      "minLength": 1,
      "maxLength": 300
    },
    "city": {
      "maxLength": 100
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    },
    "capacity": {
      "minimum": 1,
      "maximum": 1000000
    },
    "photoUrl": {
      "maxLength": 2000
    },
    "timeZone": {
      "maxLength": 100
    }
  },
  "AlbumInput": {
    "additionalArtistIds": {
      "maxItems": 30
    },
    "title": {
      "minLength": 1,
      "maxLength": 300
    },
    "recordLabel": {
      "maxLength": 100
    },
    "description": {
      "maxLength": 2000
    },
    "coverUrl": {
      "maxLength": 2000
    },
    "tracks": {
      "maxItems": 200,
      "no": {
        "minimum": 1,
        "maximum": 999
      },
      "title": {
        "minLength": 1,
        "maxLength": 300
      },
      "durationSeconds": {
        "minimum": 1,
        "maximum": 86400
      }
    },
    "links": {
      "maxItems": 20,
      "label": {
        "minLength": 1,
        "maxLength": 60
      },
      "url": {
        "maxLength": 2000
      }
    },
    "externalId": {
      "maxLength": 200
    }
  },
  "PerformanceInput": {
    "title": {
      "minLength": 1,
      "maxLength": 300
    },
    "priceText": {
      "maxLength": 100
    },
    "ticketUrl": {
      "maxLength": 2000
    },
    "posterUrl": {
      "maxLength": 2000
    },
    "lineup": {
      "maxItems": 10000
    }
  },
  "LineupSlotInput": {
    "stage": {
      "minLength": 1,
      "maxLength": 300
    },
    "order": {
      "minimum": 0,
      "maximum": 100000
    }
  },
  "FestivalInput": {
    "name": {
      "minLength": 1,
      "maxLength": 300
    },
    "stages": {
      "maxItems": 300
    },
    "posterUrl": {
      "maxLength": 2000
    }
  },
  "NewsItemInput": {
    "title": {
      "minLength": 1,
      "maxLength": 300
    },
    "summary": {
      "minLength": 1,
      "maxLength": 500
    },
    "body": {
      "minLength": 1,
      "maxLength": 20000
    },
    "relatedIds": {
      "maxItems": 50
    }
  },
  "SetlistInput": {
    "songs": {
      "minItems": 1,
      "maxItems": 200,
      "order": {
        "minimum": 0,
        "maximum": 999
      },
      "title": {
        "minLength": 1,
        "maxLength": 300
      },
      "lyrics": {
        "maxLength": 10000
      },
      "mvUrl": {
        "maxLength": 2000
      }
    }
  },
  "PublicationInput": {
    "ids": {
      "maxItems": 20000
    }
  }
} as const;
