openapi: 3.0.3
info:
  title: Ulofix API
  version: 1.0.0
  description: |
    Money is integer kobo, dates are `YYYY-MM-DD` and instants are RFC 3339.
    A create that takes a client-generated `id` can be retried: a replay returns the existing
    record, and the same `id` with other content or from another user is 409.
security:
  - userToken: []
tags:
  - name: System
  - name: Accounts
  - name: Media
  - name: Places
  - name: Professionals
  - name: Home
  - name: Jobs
  - name: Quotes
  - name: Advances
  - name: Questions
  - name: Visits
  - name: Change orders
  - name: Payments
  - name: Disputes
  - name: Wallet
  - name: Chat
  - name: Notifications
  - name: Properties
  - name: Leases
  - name: Teams
  - name: Invitations
  - name: Reports
  - name: Imports
  - name: Catalogue
  - name: Material requests
  - name: Orders
  - name: Back office
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process is running.
      tags: [System]
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Failure' }

  /readyz:
    get:
      operationId: getReadiness
      summary: Report that the database answers.
      tags: [System]
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/signup:
    post:
      operationId: signUp
      summary: Store a pending sign-up and email its code.
      tags: [Accounts]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Signup' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/resend:
    post:
      operationId: resendSignupCode
      summary: Email a new code for a pending sign-up.
      tags: [Accounts]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ResendCodeRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Signup' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/verify:
    post:
      operationId: verifySignup
      summary: Check the code and create the account.
      tags: [Accounts]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifySignupRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/login:
    post:
      operationId: signIn
      summary: Open a session.
      tags: [Accounts]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/logout:
    post:
      operationId: signOut
      summary: Revoke the caller's session.
      tags: [Accounts]
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /auth/password-reset:
    post:
      operationId: startPasswordReset
      summary: Email a password reset code.
      tags: [Accounts]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StartPasswordResetRequest' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /auth/password-reset/complete:
    post:
      operationId: completePasswordReset
      summary: Set a new password and revoke every other session.
      tags: [Accounts]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CompletePasswordResetRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }

  /me:
    get:
      operationId: getCurrentUser
      summary: Get the caller's account.
      tags: [Accounts]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateCurrentUser
      summary: Change the caller's name or phone.
      tags: [Accounts]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateUserRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }

  /me/roles:
    post:
      operationId: addRole
      summary: Add a role to the caller.
      tags: [Accounts]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AddRoleRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }

  /me/password:
    put:
      operationId: changePassword
      summary: Change the password, revoke every session and open a new one.
      tags: [Accounts]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChangePasswordRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }

  /me/deletion-request:
    get:
      operationId: getDeletionStatus
      summary: Get the deletion request and whatever blocks one.
      tags: [Accounts]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionStatus' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: requestDeletion
      summary: Schedule erasure in 14 days.
      tags: [Accounts]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionStatus' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: cancelDeletion
      summary: Cancel the deletion request.
      tags: [Accounts]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionStatus' }
        default: { $ref: '#/components/responses/Failure' }

  /media:
    post:
      operationId: uploadMedia
      summary: Upload a JPEG, PNG or WebP image.
      tags: [Media]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/UploadMediaRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Media' }
        default: { $ref: '#/components/responses/Failure' }

  /media/{id}/{variant}:
    get:
      operationId: downloadMedia
      summary: Download an image by its signed URL.
      tags: [Media]
      security: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Variant' }
        - name: expires
          in: query
          required: true
          schema: { type: integer, format: int64, minimum: 0 }
        - name: signature
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 100 }
      responses:
        '200':
          description: OK
          headers:
            Cache-Control:
              required: true
              schema: { type: string }
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }

  /geocode:
    get:
      operationId: geocodeAddress
      summary: Match a typed address against the bundled places, best first.
      tags: [Places]
      parameters:
        - name: address
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 300 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlacePage' }
        default: { $ref: '#/components/responses/Failure' }

  /geocode/reverse:
    get:
      operationId: findNearestPlace
      summary: Find the bundled place nearest to a point.
      tags: [Places]
      parameters:
        - name: lat
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: lng
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Longitude' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Place' }
        default: { $ref: '#/components/responses/Failure' }

  /me/professional-profiles/{kind}:
    put:
      operationId: saveProfessionalProfile
      summary: Create or change a professional profile.
      tags: [Professionals]
      parameters:
        - { $ref: '#/components/parameters/Kind' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SaveProfessionalProfileRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProfessionalProfile' }
        default: { $ref: '#/components/responses/Failure' }

  /professionals/{user_id}/{kind}:
    get:
      operationId: getProfessional
      summary: Get a professional's public profile.
      tags: [Professionals]
      parameters:
        - { $ref: '#/components/parameters/UserId' }
        - { $ref: '#/components/parameters/Kind' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProfessionalDetail' }
        default: { $ref: '#/components/responses/Failure' }

  /professionals/{user_id}/{kind}/reviews:
    get:
      operationId: listProfessionalReviews
      summary: List a professional's reviews, newest first.
      tags: [Professionals]
      parameters:
        - { $ref: '#/components/parameters/UserId' }
        - { $ref: '#/components/parameters/Kind' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewPage' }
        default: { $ref: '#/components/responses/Failure' }

  /favourites:
    get:
      operationId: listFavourites
      summary: List the caller's saved professionals.
      tags: [Professionals]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - name: kind
          in: query
          schema: { $ref: '#/components/schemas/ProfessionalKind' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProfessionalSummaryPage' }
        default: { $ref: '#/components/responses/Failure' }

  /favourites/{user_id}/{kind}:
    put:
      operationId: addFavourite
      summary: Save a professional.
      tags: [Professionals]
      parameters:
        - { $ref: '#/components/parameters/UserId' }
        - { $ref: '#/components/parameters/Kind' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: removeFavourite
      summary: Remove a saved professional.
      tags: [Professionals]
      parameters:
        - { $ref: '#/components/parameters/UserId' }
        - { $ref: '#/components/parameters/Kind' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /home:
    get:
      operationId: getHome
      summary: Get the first few items of each Home section for one role.
      tags: [Home]
      parameters:
        - name: role
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Role' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Home' }
        default: { $ref: '#/components/responses/Failure' }

  /jobs:
    post:
      operationId: createJob
      summary: Report an issue.
      tags: [Jobs]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateJobRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetail' }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: listJobs
      summary: List the caller's jobs, newest first.
      tags: [Jobs]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - { name: side, in: query, schema: { $ref: '#/components/schemas/Side' } }
        - name: state
          in: query
          schema: { $ref: '#/components/schemas/ListState' }
        - name: property_id
          in: query
          schema: { type: string, format: uuid }
        - { name: unit_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobSummaryPage' }
        default: { $ref: '#/components/responses/Failure' }

  /jobs/nearby:
    get:
      operationId: listNearbyJobs
      summary: List open jobs matched to the caller. It is empty unless they are a verified artisan.
      tags: [Jobs]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - name: category
          in: query
          schema: { $ref: '#/components/schemas/Trade' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobSummaryPage' }
        default: { $ref: '#/components/responses/Failure' }

  /jobs/{id}:
    get:
      operationId: getJob
      summary: Get a job with everything that its screen shows.
      tags: [Jobs]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetail' }
        default: { $ref: '#/components/responses/Failure' }

  /jobs/{id}/approve:
    post:
      operationId: approveJob
      summary: Approve a tenant's issue.
      tags: [Jobs]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetail' }
        default: { $ref: '#/components/responses/Failure' }

  /jobs/{id}/reject:
    post:
      operationId: rejectJob
      summary: Reject a tenant's issue.
      tags: [Jobs]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetail' }
        default: { $ref: '#/components/responses/Failure' }

  /jobs/{id}/cancel:
    post:
      operationId: cancelJob
      summary: Cancel a job that is not funded.
      tags: [Jobs]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetail' }
        default: { $ref: '#/components/responses/Failure' }

  /jobs/{id}/mark-done:
    post:
      operationId: markJobDone
      summary: Ask the client to confirm the work.
      tags: [Jobs]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetail' }
        default: { $ref: '#/components/responses/Failure' }

  /jobs/{id}/request-rework:
    post:
      operationId: requestRework
      summary: Return the job to the artisan.
      tags: [Jobs]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReworkRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetail' }
        default: { $ref: '#/components/responses/Failure' }

  /jobs/{id}/confirm:
    post:
      operationId: confirmJob
      summary: Confirm completion and release the escrow.
      tags: [Jobs]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetail' }
        default: { $ref: '#/components/responses/Failure' }

  /jobs/{id}/invitations:
    post:
      operationId: inviteArtisan
      summary: Request a quote from a favourite artisan.
      tags: [Jobs]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InviteProfessionalRequest' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /jobs/{id}/progress-updates:
    post:
      operationId: createProgressUpdate
      summary: Post a progress photo.
      tags: [Jobs]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateProgressUpdateRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProgressUpdate' }
        default: { $ref: '#/components/responses/Failure' }

  /jobs/{id}/reviews:
    post:
      operationId: createJobReview
      summary: Rate the other side of a completed job.
      tags: [Jobs]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateReviewRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Review' }
        default: { $ref: '#/components/responses/Failure' }

  /approvals:
    get:
      operationId: listApprovals
      summary: List what awaits the caller's approval, oldest first.
      tags: [Jobs]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApprovalPage' }
        default: { $ref: '#/components/responses/Failure' }

  /jobs/{id}/quotes:
    post:
      operationId: createQuote
      summary: Send an itemised quote.
      tags: [Quotes]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateQuoteRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quote' }
        default: { $ref: '#/components/responses/Failure' }

  /quotes/{id}/approve:
    post:
      operationId: approveQuote
      summary: Approve a quote, so that the requester may pay it.
      tags: [Quotes]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quote' }
        default: { $ref: '#/components/responses/Failure' }

  /quotes/{id}/reject:
    post:
      operationId: rejectQuote
      summary: Decline a quote.
      tags: [Quotes]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quote' }
        default: { $ref: '#/components/responses/Failure' }

  /quotes/{id}/withdraw:
    post:
      operationId: withdrawQuote
      summary: Withdraw the caller's quote.
      tags: [Quotes]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quote' }
        default: { $ref: '#/components/responses/Failure' }

  /quotes/{id}/accept:
    post:
      operationId: acceptQuote
      summary: Open a checkout for the quote, or retry its payment.
      tags: [Quotes]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Escrow' }
        default: { $ref: '#/components/responses/Failure' }

  /jobs/{id}/advances:
    post:
      operationId: requestAdvance
      summary: Request an advance of up to 30% of the labour.
      tags: [Advances]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateAdvanceRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Advance' }
        default: { $ref: '#/components/responses/Failure' }

  /jobs/{id}/questions:
    post:
      operationId: askQuestion
      summary: Ask the client a question before quoting.
      tags: [Questions]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateQuestionRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetail' }
        default: { $ref: '#/components/responses/Failure' }

  /questions/{id}/answer:
    post:
      operationId: answerQuestion
      summary: Answer a question for every matched artisan.
      tags: [Questions]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AnswerQuestionRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetail' }
        default: { $ref: '#/components/responses/Failure' }

  /jobs/{id}/visits:
    post:
      operationId: proposeVisit
      summary: Propose a time window, replacing the open proposal.
      tags: [Visits]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProposeVisitRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetail' }
        default: { $ref: '#/components/responses/Failure' }

  /visits/{id}/accept:
    post:
      operationId: acceptVisit
      summary: Accept the other side's time window.
      tags: [Visits]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetail' }
        default: { $ref: '#/components/responses/Failure' }

  /visits/{id}/cancel:
    post:
      operationId: cancelVisit
      summary: Cancel a visit that has not started.
      tags: [Visits]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobDetail' }
        default: { $ref: '#/components/responses/Failure' }

  /jobs/{id}/change-orders:
    post:
      operationId: createChangeOrder
      summary: Propose extra work on a funded job.
      tags: [Change orders]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateChangeOrderRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangeOrder' }
        default: { $ref: '#/components/responses/Failure' }

  /change-orders/{id}/approve:
    post:
      operationId: approveChangeOrder
      summary: Approve a change order, so that the job's payer may pay it.
      tags: [Change orders]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangeOrder' }
        default: { $ref: '#/components/responses/Failure' }

  /change-orders/{id}/reject:
    post:
      operationId: rejectChangeOrder
      summary: Decline a change order.
      tags: [Change orders]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangeOrder' }
        default: { $ref: '#/components/responses/Failure' }

  /change-orders/{id}/withdraw:
    post:
      operationId: withdrawChangeOrder
      summary: Withdraw the caller's change order.
      tags: [Change orders]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangeOrder' }
        default: { $ref: '#/components/responses/Failure' }

  /change-orders/{id}/accept:
    post:
      operationId: acceptChangeOrder
      summary: Open a checkout into the job's escrow, or retry its payment.
      tags: [Change orders]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Escrow' }
        default: { $ref: '#/components/responses/Failure' }

  /escrows:
    get:
      operationId: listEscrows
      summary: List the funded escrows that the caller paid or is paid from, newest first.
      tags: [Payments]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - { name: side, in: query, schema: { $ref: '#/components/schemas/Side' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EscrowPage' }
        default: { $ref: '#/components/responses/Failure' }

  /escrows/{id}:
    get:
      operationId: getEscrow
      summary: Get an escrow with its latest checkout.
      tags: [Payments]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Escrow' }
        default: { $ref: '#/components/responses/Failure' }

  /receipts/{id}.pdf:
    get:
      operationId: downloadReceipt
      summary: Render the receipt of a funded escrow.
      tags: [Payments]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          headers:
            Content-Disposition:
              required: true
              schema: { type: string }
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }

  /webhooks/payments:
    post:
      operationId: receivePaymentWebhook
      summary: Receive a signed event in the gateway's own format.
      tags: [Payments]
      security: []
      requestBody:
        required: true
        content:
          '*/*':
            schema: { type: string, format: binary }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /escrows/{id}/disputes:
    post:
      operationId: createDispute
      summary: Freeze an escrow for an admin's decision.
      tags: [Disputes]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateDisputeRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dispute' }
        default: { $ref: '#/components/responses/Failure' }

  /disputes/{id}:
    get:
      operationId: getDispute
      summary: Get a dispute with both sides' statements.
      tags: [Disputes]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dispute' }
        default: { $ref: '#/components/responses/Failure' }

  /disputes/{id}/statements:
    post:
      operationId: createDisputeStatement
      summary: Respond to an open dispute or add evidence.
      tags: [Disputes]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateDisputeStatementRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dispute' }
        default: { $ref: '#/components/responses/Failure' }

  /banks:
    get:
      operationId: listBanks
      summary: List the banks that can receive a withdrawal.
      tags: [Wallet]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankPage' }
        default: { $ref: '#/components/responses/Failure' }

  /me/bank-account:
    put:
      operationId: saveBankAccount
      summary: Save the account that receives withdrawals.
      tags: [Wallet]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SaveBankAccountRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankAccount' }
        default: { $ref: '#/components/responses/Failure' }

  /wallet:
    get:
      operationId: getWallet
      summary: Get the caller's balances.
      tags: [Wallet]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Wallet' }
        default: { $ref: '#/components/responses/Failure' }

  /wallet/transactions:
    get:
      operationId: listWalletTransactions
      summary: List wallet transactions, newest first.
      tags: [Wallet]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WalletTransactionPage' }
        default: { $ref: '#/components/responses/Failure' }

  /wallet/withdrawals:
    post:
      operationId: createWithdrawal
      summary: Debit the wallet and pay the bank account.
      tags: [Wallet]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateWithdrawalRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WalletTransaction' }
        default: { $ref: '#/components/responses/Failure' }

  /threads:
    get:
      operationId: listThreads
      summary: List the caller's threads, latest activity first.
      tags: [Chat]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ThreadPage' }
        default: { $ref: '#/components/responses/Failure' }

  /threads/{id}:
    get:
      operationId: getThread
      summary: Get a thread.
      tags: [Chat]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Thread' }
        default: { $ref: '#/components/responses/Failure' }

  /threads/{id}/messages:
    get:
      operationId: listMessages
      summary: 'List messages: oldest first from `after`, or else newest first.'
      tags: [Chat]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - name: after
          in: query
          schema: { type: integer, format: int64, minimum: 0 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createMessage
      summary: Send a message, as the socket's `message:send` does.
      tags: [Chat]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateMessageRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Failure' }

  /threads/{id}/read:
    post:
      operationId: markThreadRead
      summary: Record how far the caller has read.
      tags: [Chat]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MarkThreadReadRequest' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /notifications:
    get:
      operationId: listNotifications
      summary: List the caller's notifications, newest first.
      tags: [Notifications]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Failure' }

  /notifications/read:
    post:
      operationId: markAllNotificationsRead
      summary: Mark every notification read.
      tags: [Notifications]
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      summary: Mark one notification read.
      tags: [Notifications]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /me/unread-counts:
    get:
      operationId: getUnreadCounts
      summary: Count unread notifications and messages.
      tags: [Notifications]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadCounts' }
        default: { $ref: '#/components/responses/Failure' }

  /properties:
    get:
      operationId: listProperties
      summary: List the properties that the caller may see.
      tags: [Properties]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - name: search
          in: query
          schema: { $ref: '#/components/schemas/Search' }
        - { name: archived, in: query, schema: { type: boolean } }
        - name: owned
          in: query
          description: Only properties that the caller owns.
          schema: { type: boolean }
        - name: org_id
          in: query
          description: Only properties that this org manages.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PropertyPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createProperty
      summary: Add a property.
      tags: [Properties]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreatePropertyRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Property' }
        default: { $ref: '#/components/responses/Failure' }

  /properties/{id}:
    get:
      operationId: getProperty
      summary: Get a property.
      tags: [Properties]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Property' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateProperty
      summary: Change a property.
      tags: [Properties]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdatePropertyRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Property' }
        default: { $ref: '#/components/responses/Failure' }

  /properties/{id}/archive:
    post:
      operationId: archiveProperty
      summary: Archive a property.
      tags: [Properties]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Property' }
        default: { $ref: '#/components/responses/Failure' }

  /properties/{id}/restore:
    post:
      operationId: restoreProperty
      summary: Restore an archived property.
      tags: [Properties]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Property' }
        default: { $ref: '#/components/responses/Failure' }

  /properties/{id}/spending-limit:
    put:
      operationId: setSpendingLimit
      summary: Set the job total above which only the owner approves.
      tags: [Properties]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SpendingLimitRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Property' }
        default: { $ref: '#/components/responses/Failure' }

  /properties/{id}/units:
    get:
      operationId: listUnits
      summary: List a property's units by label.
      tags: [Properties]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - name: search
          in: query
          schema: { $ref: '#/components/schemas/Search' }
        - { name: archived, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnitPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createUnit
      summary: Add a unit.
      tags: [Properties]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SaveUnitRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Unit' }
        default: { $ref: '#/components/responses/Failure' }

  /units/{id}:
    get:
      operationId: getUnit
      summary: Get a unit with its leases.
      tags: [Properties]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnitDetail' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateUnit
      summary: Rename a unit.
      tags: [Properties]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SaveUnitRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Unit' }
        default: { $ref: '#/components/responses/Failure' }

  /units/{id}/archive:
    post:
      operationId: archiveUnit
      summary: Archive a unit.
      tags: [Properties]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Unit' }
        default: { $ref: '#/components/responses/Failure' }

  /units/{id}/restore:
    post:
      operationId: restoreUnit
      summary: Restore an archived unit.
      tags: [Properties]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Unit' }
        default: { $ref: '#/components/responses/Failure' }

  /portfolio-summary:
    get:
      operationId: getPortfolioSummary
      summary: Count the caller's properties, units, expiring leases and arrears.
      tags: [Properties]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PortfolioSummary' }
        default: { $ref: '#/components/responses/Failure' }

  /property-ids:
    get:
      operationId: listPropertyIDs
      summary: List the ids of the first 5,000 matching properties.
      tags: [Properties]
      parameters:
        - name: search
          in: query
          schema: { $ref: '#/components/schemas/Search' }
        - { name: owned, in: query, schema: { type: boolean } }
        - { name: org_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PropertyIDs' }
        default: { $ref: '#/components/responses/Failure' }

  /units/{id}/leases:
    post:
      operationId: createLease
      summary: Create a lease and invite its tenant.
      tags: [Leases]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateLeaseRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Lease' }
        default: { $ref: '#/components/responses/Failure' }

  /leases:
    get:
      operationId: listLeases
      summary: List leases.
      tags: [Leases]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - name: filter
          in: query
          schema: { $ref: '#/components/schemas/LeaseFilter' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeasePage' }
        default: { $ref: '#/components/responses/Failure' }

  /leases/{id}:
    get:
      operationId: getLease
      summary: Get a lease with its schedule and payments.
      tags: [Leases]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaseDetail' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateLease
      summary: Correct a lease that has not ended.
      tags: [Leases]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateLeaseRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Lease' }
        default: { $ref: '#/components/responses/Failure' }

  /leases/{id}/renew:
    post:
      operationId: renewLease
      summary: Create the lease that follows this one.
      tags: [Leases]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RenewLeaseRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Lease' }
        default: { $ref: '#/components/responses/Failure' }

  /leases/{id}/end:
    post:
      operationId: endLease
      summary: End a lease early.
      tags: [Leases]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EndLeaseRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Lease' }
        default: { $ref: '#/components/responses/Failure' }

  /leases/{id}/rent-payments:
    post:
      operationId: createRentPayment
      summary: Record rent that was paid outside the app.
      tags: [Leases]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateRentPaymentRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RentPayment' }
        default: { $ref: '#/components/responses/Failure' }

  /rent-payments/{id}/void:
    post:
      operationId: voidRentPayment
      summary: Void a rent payment that was recorded in error.
      tags: [Leases]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RentPayment' }
        default: { $ref: '#/components/responses/Failure' }

  /rent-receipts/{id}.pdf:
    get:
      operationId: downloadRentReceipt
      summary: Render the receipt of a rent payment.
      tags: [Leases]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          headers:
            Content-Disposition:
              required: true
              schema: { type: string }
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }

  /team:
    get:
      operationId: getTeam
      summary: Get the caller's org, memberships and hired managers.
      tags: [Teams]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Team' }
        default: { $ref: '#/components/responses/Failure' }

  /orgs:
    post:
      operationId: createOrg
      summary: Create the caller's org.
      tags: [Teams]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SaveOrgRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Org' }
        default: { $ref: '#/components/responses/Failure' }

  /orgs/{id}:
    patch:
      operationId: updateOrg
      summary: Rename an org.
      tags: [Teams]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SaveOrgRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Org' }
        default: { $ref: '#/components/responses/Failure' }

  /orgs/{id}/invitations:
    post:
      operationId: inviteMember
      summary: Invite a team member.
      tags: [Teams]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InviteMemberRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Failure' }

  /orgs/{id}/members/{user_id}:
    put:
      operationId: updateMember
      summary: Replace a member's role and properties.
      tags: [Teams]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/UserId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateMemberRequest' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: removeMember
      summary: Remove a member, or leave the org.
      tags: [Teams]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/UserId' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /manager-invitations:
    post:
      operationId: inviteManager
      summary: Hire a manager for some of the caller's properties.
      tags: [Teams]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InviteManagerRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Failure' }

  /managers/{org_id}:
    put:
      operationId: updateManager
      summary: Replace the properties that a hired manager handles.
      tags: [Teams]
      parameters:
        - { $ref: '#/components/parameters/OrgId' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateManagerRequest' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: removeManager
      summary: End a manager's access to the caller's properties.
      tags: [Teams]
      parameters:
        - { $ref: '#/components/parameters/OrgId' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /invitations:
    get:
      operationId: listInvitations
      summary: List the caller's pending invitations of every kind.
      tags: [Invitations]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationPage' }
        default: { $ref: '#/components/responses/Failure' }

  /invitations/{id}/accept:
    post:
      operationId: acceptInvitation
      summary: Accept an invitation, which also adds the role that it needs.
      tags: [Invitations]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Failure' }

  /invitations/{id}/decline:
    post:
      operationId: declineInvitation
      summary: Decline an invitation.
      tags: [Invitations]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Failure' }

  /invitations/{id}/resend:
    post:
      operationId: resendInvitation
      summary: Email a pending invitation again.
      tags: [Invitations]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Failure' }

  /invitations/{id}/revoke:
    post:
      operationId: revokeInvitation
      summary: Revoke a pending invitation.
      tags: [Invitations]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Failure' }

  /properties/{id}/owner-invitations:
    post:
      operationId: inviteOwner
      summary: Invite an off-platform landlord to take ownership.
      tags: [Invitations]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InviteOwnerRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Failure' }

  /reports/portfolio:
    get:
      operationId: getPortfolioReport
      summary: Total the ledger for the caller's properties.
      tags: [Reports]
      parameters:
        - name: from
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Month' }
        - name: to
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Month' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PortfolioReport' }
        default: { $ref: '#/components/responses/Failure' }

  /reports/portfolio.csv:
    get:
      operationId: downloadPortfolioReport
      summary: Export the portfolio report.
      tags: [Reports]
      parameters:
        - name: from
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Month' }
        - name: to
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Month' }
      responses:
        '200':
          description: OK
          headers:
            Content-Disposition:
              required: true
              schema: { type: string }
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }

  /reports/earnings:
    get:
      operationId: getEarningsReport
      summary: Total the caller's own earnings.
      tags: [Reports]
      parameters:
        - name: from
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Month' }
        - name: to
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Month' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EarningsReport' }
        default: { $ref: '#/components/responses/Failure' }

  /reports/earnings.csv:
    get:
      operationId: downloadEarningsReport
      summary: Export the earnings report.
      tags: [Reports]
      parameters:
        - name: from
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Month' }
        - name: to
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Month' }
      responses:
        '200':
          description: OK
          headers:
            Content-Disposition:
              required: true
              schema: { type: string }
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }

  /reports/owners:
    get:
      operationId: listPropertyOwners
      summary: List the owners of the caller's properties.
      tags: [Reports]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PropertyOwnerPage' }
        default: { $ref: '#/components/responses/Failure' }

  /reports/owner-statement.pdf:
    get:
      operationId: downloadOwnerStatement
      summary: Render one month's statement for the owner of a property, over their properties that the caller may see.
      tags: [Reports]
      parameters:
        - name: property_id
          in: query
          required: true
          schema: { type: string, format: uuid }
        - name: month
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Month' }
      responses:
        '200':
          description: OK
          headers:
            Content-Disposition:
              required: true
              schema: { type: string }
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }

  /imports/{import_kind}/template.csv:
    get:
      operationId: downloadImportTemplate
      summary: Download a template to fill in.
      tags: [Imports]
      parameters:
        - { $ref: '#/components/parameters/ImportTarget' }
      responses:
        '200':
          description: OK
          headers:
            Content-Disposition:
              required: true
              schema: { type: string }
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }

  /imports/{import_kind}/preview:
    post:
      operationId: previewImport
      summary: Show each row's result without writing anything.
      tags: [Imports]
      parameters:
        - { $ref: '#/components/parameters/ImportTarget' }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImportRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportResult' }
        default: { $ref: '#/components/responses/Failure' }

  /imports/{import_kind}:
    post:
      operationId: commitImport
      summary: Import every row, or none. A row with a problem makes it a 400.
      tags: [Imports]
      parameters:
        - { $ref: '#/components/parameters/ImportTarget' }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImportRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportResult' }
        default: { $ref: '#/components/responses/Failure' }

  /catalog-items:
    get:
      operationId: listCatalogItems
      summary: List a supplier's catalogue by name.
      tags: [Catalogue]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - name: supplier_id
          in: query
          description: The caller by default.
          schema: { type: string, format: uuid }
        - name: search
          in: query
          schema: { $ref: '#/components/schemas/Search' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CatalogItemPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createCatalogItem
      summary: Add an item.
      tags: [Catalogue]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateCatalogItemRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CatalogItem' }
        default: { $ref: '#/components/responses/Failure' }

  /catalog-items/{id}:
    get:
      operationId: getCatalogItem
      summary: Get an item.
      tags: [Catalogue]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CatalogItem' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateCatalogItem
      summary: Change an item.
      tags: [Catalogue]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateCatalogItemRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CatalogItem' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteCatalogItem
      summary: Delete an item.
      tags: [Catalogue]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /material-requests:
    post:
      operationId: createMaterialRequest
      summary: Ask suppliers in range for prices.
      tags: [Material requests]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateMaterialRequestRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MaterialRequestDetail' }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: listMaterialRequests
      summary: List the requests that the caller made, or quoted on, newest first.
      tags: [Material requests]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - { name: side, in: query, schema: { $ref: '#/components/schemas/Side' } }
        - name: state
          in: query
          schema: { $ref: '#/components/schemas/ListState' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MaterialRequestSummaryPage' }
        default: { $ref: '#/components/responses/Failure' }

  /material-requests/nearby:
    get:
      operationId: listNearbyMaterialRequests
      summary: List open requests in range. It is empty unless the caller is a verified supplier.
      tags: [Material requests]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MaterialRequestSummaryPage' }
        default: { $ref: '#/components/responses/Failure' }

  /material-requests/{id}:
    get:
      operationId: getMaterialRequest
      summary: Get a request with its quotes.
      tags: [Material requests]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MaterialRequestDetail' }
        default: { $ref: '#/components/responses/Failure' }

  /material-requests/{id}/cancel:
    post:
      operationId: cancelMaterialRequest
      summary: Cancel a request that has no paid order.
      tags: [Material requests]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MaterialRequestDetail' }
        default: { $ref: '#/components/responses/Failure' }

  /material-requests/{id}/invitations:
    post:
      operationId: inviteSupplier
      summary: Request a quote from a favourite supplier.
      tags: [Material requests]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InviteProfessionalRequest' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /material-requests/{id}/suggestions:
    get:
      operationId: listCatalogSuggestions
      summary: Suggest the caller's catalogue items for each requested line.
      tags: [Material requests]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CatalogSuggestionPage' }
        default: { $ref: '#/components/responses/Failure' }

  /material-requests/{id}/quotes:
    post:
      operationId: createSupplierQuote
      summary: Quote a request from the caller's catalogue.
      tags: [Material requests]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateSupplierQuoteRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SupplierQuote' }
        default: { $ref: '#/components/responses/Failure' }

  /jobs/{id}/supplier-quotes:
    get:
      operationId: listAttachableSupplierQuotes
      summary: List the supplier quotes that the caller can attach to their quote on this job.
      tags: [Material requests]
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SupplierQuotePage' }
        default: { $ref: '#/components/responses/Failure' }

  /supplier-quotes/{id}/withdraw:
    post:
      operationId: withdrawSupplierQuote
      summary: Withdraw the caller's quote.
      tags: [Material requests]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SupplierQuote' }
        default: { $ref: '#/components/responses/Failure' }

  /supplier-quotes/{id}/accept:
    post:
      operationId: acceptSupplierQuote
      summary: Reserve the stock and open a checkout, or retry its payment.
      tags: [Material requests]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Escrow' }
        default: { $ref: '#/components/responses/Failure' }

  /orders:
    get:
      operationId: listOrders
      summary: List the caller's orders, newest first.
      tags: [Orders]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - { name: side, in: query, schema: { $ref: '#/components/schemas/Side' } }
        - name: state
          in: query
          schema: { $ref: '#/components/schemas/ListState' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderSummaryPage' }
        default: { $ref: '#/components/responses/Failure' }

  /orders/{id}:
    get:
      operationId: getOrder
      summary: Get an order with everything that its screen shows.
      tags: [Orders]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderDetail' }
        default: { $ref: '#/components/responses/Failure' }

  /orders/{id}/dispatch:
    post:
      operationId: dispatchOrder
      summary: Mark an order as on its way.
      tags: [Orders]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderDetail' }
        default: { $ref: '#/components/responses/Failure' }

  /orders/{id}/deliver:
    post:
      operationId: deliverOrder
      summary: Mark an order as delivered.
      tags: [Orders]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeliverOrderRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderDetail' }
        default: { $ref: '#/components/responses/Failure' }

  /orders/{id}/confirm:
    post:
      operationId: confirmOrder
      summary: Confirm receipt and release the escrow.
      tags: [Orders]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderDetail' }
        default: { $ref: '#/components/responses/Failure' }

  /orders/{id}/cancel:
    post:
      operationId: cancelOrder
      summary: Cancel before dispatch, refund the payer and restore the stock.
      tags: [Orders]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderDetail' }
        default: { $ref: '#/components/responses/Failure' }

  /orders/{id}/reviews:
    post:
      operationId: createOrderReview
      summary: Rate the other side of a received order.
      tags: [Orders]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateReviewRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Review' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/login:
    post:
      operationId: signInAdmin
      summary: Open an admin session.
      tags: [Back office]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminSession' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/logout:
    post:
      operationId: signOutAdmin
      summary: Revoke the admin's session.
      tags: [Back office]
      security:
        - { adminToken: [] }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /admin/me:
    get:
      operationId: getCurrentAdmin
      summary: Get the signed-in admin.
      tags: [Back office]
      security:
        - { adminToken: [] }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Admin' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/dashboard:
    get:
      operationId: getDashboard
      summary: Get queue sizes, funds held and the latest ledger audit.
      tags: [Back office]
      security:
        - { adminToken: [] }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dashboard' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/professionals:
    get:
      operationId: listVerificationCases
      summary: List professionals, oldest submission first.
      tags: [Back office]
      security:
        - { adminToken: [] }
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - name: verification
          in: query
          description: '`pending` by default.'
          schema: { $ref: '#/components/schemas/Verification' }
        - name: search
          in: query
          schema: { $ref: '#/components/schemas/Search' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VerificationCasePage' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/professionals/{user_id}/{kind}/verify:
    post:
      operationId: verifyProfessional
      summary: Verify a professional.
      tags: [Back office]
      security:
        - { adminToken: [] }
      parameters:
        - { $ref: '#/components/parameters/UserId' }
        - { $ref: '#/components/parameters/Kind' }
        - name: submitted_at
          in: query
          description: The case's `submitted_at`. If the documents or the name have changed since, the answer is 409.
          schema: { type: string, format: date-time }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VerificationCase' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/professionals/{user_id}/{kind}/reject:
    post:
      operationId: rejectProfessional
      summary: Reject a pending verification.
      tags: [Back office]
      security:
        - { adminToken: [] }
      parameters:
        - { $ref: '#/components/parameters/UserId' }
        - { $ref: '#/components/parameters/Kind' }
        - name: submitted_at
          in: query
          description: The case's `submitted_at`. If the documents or the name have changed since, the answer is 409.
          schema: { type: string, format: date-time }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VerificationCase' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/professionals/{user_id}/{kind}/revoke:
    post:
      operationId: revokeProfessional
      summary: Revoke a verification and withdraw the sent quotes.
      tags: [Back office]
      security:
        - { adminToken: [] }
      parameters:
        - { $ref: '#/components/parameters/UserId' }
        - { $ref: '#/components/parameters/Kind' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VerificationCase' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/advances:
    get:
      operationId: listAdvanceCases
      summary: List requested advances, oldest first.
      tags: [Back office]
      security:
        - { adminToken: [] }
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - name: search
          in: query
          schema: { $ref: '#/components/schemas/Search' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdvanceCasePage' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/advances/{id}/approve:
    post:
      operationId: approveAdvance
      summary: Pay an advance into the artisan's wallet.
      tags: [Back office]
      security:
        - { adminToken: [] }
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Advance' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/advances/{id}/reject:
    post:
      operationId: rejectAdvance
      summary: Reject an advance.
      tags: [Back office]
      security:
        - { adminToken: [] }
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Advance' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/disputes:
    get:
      operationId: listDisputes
      summary: List disputes, oldest first.
      tags: [Back office]
      security:
        - { adminToken: [] }
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - name: status
          in: query
          description: '`open` by default.'
          schema: { $ref: '#/components/schemas/DisputeStatus' }
        - name: search
          in: query
          schema: { $ref: '#/components/schemas/Search' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DisputeSummaryPage' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/disputes/{id}/resolve:
    post:
      operationId: resolveDispute
      summary: Split the unreleased balance.
      tags: [Back office]
      security:
        - { adminToken: [] }
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ResolveDisputeRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dispute' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/unconfirmed:
    get:
      operationId: listUnconfirmedEscrows
      summary: List jobs and orders unconfirmed after 7 days, oldest first.
      tags: [Back office]
      security:
        - { adminToken: [] }
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - name: search
          in: query
          schema: { $ref: '#/components/schemas/Search' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnconfirmedEscrowPage' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/escrows/{id}/case:
    get:
      operationId: getEscrowCase
      summary: Get the case of a disputed or unconfirmed escrow.
      tags: [Back office]
      security:
        - { adminToken: [] }
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EscrowCase' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/escrows/{id}/messages:
    get:
      operationId: listCaseMessages
      summary: List the thread of a disputed or unconfirmed escrow, newest first.
      tags: [Back office]
      security:
        - { adminToken: [] }
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/escrows/{id}/release:
    post:
      operationId: releaseUnconfirmedEscrow
      summary: Release an escrow that is unconfirmed after 7 days.
      tags: [Back office]
      security:
        - { adminToken: [] }
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Escrow' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/escrows/{id}/disputes:
    post:
      operationId: disputeUnconfirmedEscrow
      summary: Open a dispute on an escrow that is unconfirmed after 7 days.
      tags: [Back office]
      security:
        - { adminToken: [] }
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dispute' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/lookup:
    get:
      operationId: lookUpRecords
      summary: Find users, jobs and payments by id, name, email, phone, title or reference.
      tags: [Back office]
      security:
        - { adminToken: [] }
      parameters:
        - name: search
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Search' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LookupResult' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/ledger-transfers:
    get:
      operationId: listLedgerTransfers
      summary: List the transfers of a user's wallet or of an escrow, newest first.
      tags: [Back office]
      security:
        - { adminToken: [] }
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - name: account_id
          in: query
          required: true
          description: The id of the user or the escrow.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LedgerTransferPage' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/audit-entries:
    get:
      operationId: listAuditEntries
      summary: List admin decisions, newest first.
      tags: [Back office]
      security:
        - { adminToken: [] }
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - name: search
          in: query
          schema: { $ref: '#/components/schemas/Search' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEntryPage' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/bank-credits:
    get:
      operationId: listBankCredits
      summary: List recorded bank credits.
      tags: [Back office]
      security:
        - { adminToken: [] }
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/BankCreditStatus' }
        - name: search
          in: query
          schema: { $ref: '#/components/schemas/Search' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankCreditPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: recordBankCredit
      summary: Record money received in the operator's account.
      tags: [Back office]
      security:
        - { adminToken: [] }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RecordBankCreditRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankCredit' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/bank-credits/{id}/match:
    post:
      operationId: matchBankCredit
      summary: As a second admin, match a credit to a payment reference.
      tags: [Back office]
      security:
        - { adminToken: [] }
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MatchBankCreditRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankCredit' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/bank-credits/{id}/void:
    post:
      operationId: voidBankCredit
      summary: Void an unmatched credit.
      tags: [Back office]
      security:
        - { adminToken: [] }
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankCredit' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/payouts:
    get:
      operationId: listBankPayouts
      summary: List payouts, oldest first.
      tags: [Back office]
      security:
        - { adminToken: [] }
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - name: status
          in: query
          description: '`pending` by default.'
          schema: { $ref: '#/components/schemas/PayoutStatus' }
        - name: search
          in: query
          schema: { $ref: '#/components/schemas/Search' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankPayoutPage' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/payouts/{id}/mark-paid:
    post:
      operationId: markPayoutPaid
      summary: Record that a payout was sent.
      tags: [Back office]
      security:
        - { adminToken: [] }
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MarkPayoutPaidRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankPayout' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/payouts/{id}/mark-failed:
    post:
      operationId: markPayoutFailed
      summary: Record that a payout failed, which restores the balance.
      tags: [Back office]
      security:
        - { adminToken: [] }
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReasonRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankPayout' }
        default: { $ref: '#/components/responses/Failure' }

  /admin/payouts/{id}/claim:
    post:
      operationId: claimPayout
      summary: Take a pending payout, so that no other admin sends it.
      tags: [Back office]
      security:
        - { adminToken: [] }
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankPayout' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: releasePayoutClaim
      summary: "Return an unsent payout to the queue: the caller's own, or another admin's after 24 hours."
      tags: [Back office]
      security:
        - { adminToken: [] }
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BankPayout' }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    userToken:
      type: http
      scheme: bearer
    adminToken:
      type: http
      scheme: bearer
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    UserId:
      name: user_id
      in: path
      required: true
      schema: { type: string, format: uuid }
    OrgId:
      name: org_id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Kind:
      name: kind
      in: path
      required: true
      schema: { $ref: '#/components/schemas/ProfessionalKind' }
    Variant:
      name: variant
      in: path
      required: true
      schema: { $ref: '#/components/schemas/MediaVariant' }
    ImportTarget:
      name: import_kind
      in: path
      required: true
      schema: { $ref: '#/components/schemas/ImportKind' }
    Cursor:
      name: cursor
      in: query
      description: The `next_cursor` of the previous page.
      schema: { type: string, maxLength: 2000 }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100, default: 20 }
  responses:
    Failure:
      description: |
        400 invalid input, 401 no session, 403 visible but not permitted, 404 absent or not visible,
        409 wrong state, 413 too large, 429 too many attempts, 503 a dependency is down.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: A stable identifier. }
        message: { type: string, description: Shown to the user. }
        fields:
          type: object
          description: Messages by field path, such as `items.0.qty`.
          additionalProperties: { type: string }

    Kobo:
      type: integer
      format: int64
      description: An amount in kobo.
      x-go-type: money.Kobo
      x-go-type-import: { path: ulofix/server/internal/money }

    NonNegativeKobo:
      type: integer
      format: int64
      minimum: 0
      maximum: 100000000000
      x-error-message: Enter an amount from ₦0.00 to ₦1,000,000,000.00.
      x-go-type: money.Kobo
      x-go-type-import: { path: ulofix/server/internal/money }

    PositiveKobo:
      type: integer
      format: int64
      minimum: 1
      maximum: 100000000000
      x-error-message: Enter an amount from ₦0.01 to ₦1,000,000,000.00.
      x-go-type: money.Kobo
      x-go-type-import: { path: ulofix/server/internal/money }

    PriceKobo:
      type: integer
      format: int64
      minimum: 100
      maximum: 10000000000
      x-error-message: Enter an amount from ₦1.00 to ₦100,000,000.00.
      x-go-type: money.Kobo
      x-go-type-import: { path: ulofix/server/internal/money }

    Quantity:
      type: number
      format: quantity
      description: At most 3 decimals.
      minimum: 0.001
      maximum: 1000000
      x-error-message: Enter a quantity from 0.001 to 1,000,000, with up to 3 decimals.
      x-go-type: money.Quantity
      x-go-type-import: { path: ulofix/server/internal/money }

    Date:
      type: string
      format: date
      x-error-message: Enter a valid date.
      x-go-type: calendar.Date
      x-go-type-import: { path: ulofix/server/internal/calendar }

    Month:
      type: string
      description: A calendar month in Africa/Lagos.
      pattern: ^20[0-9]{2}-(0[1-9]|1[0-2])$
      x-error-message: Choose a month.

    Latitude:
      type: number
      format: double
      minimum: -90
      maximum: 90

    Longitude:
      type: number
      format: double
      minimum: -180
      maximum: 180

    Email:
      type: string
      description: Trimmed and case-insensitive.
      minLength: 3
      maxLength: 254
      x-error-message: Enter a valid email address.

    NewPassword:
      type: string
      description: 8 characters to 72 bytes.
      minLength: 8
      maxLength: 72

    Search:
      type: string
      description: Matched as literal text, ignoring case.
      maxLength: 120

    DeepLink:
      type: string
      description: A `ulofix://` link to a screen.

    Role:
      type: string
      enum: [client, landlord, manager, artisan, supplier]

    ProfessionalKind:
      type: string
      enum: [artisan, supplier]

    Trade:
      type: string
      enum:
        [
          plumbing,
          electrical,
          carpentry,
          painting,
          masonry,
          tiling,
          roofing,
          air_conditioning,
          generator,
          solar_inverter,
          borehole,
          welding,
          appliances,
          pest_control,
        ]

    Side:
      type: string
      description: The caller's side of a job, request or order.
      enum: [client, professional]

    ListState:
      type: string
      enum: [active, finished]

    Person:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }

    Contact:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        phone:
          type: string
          description: Present only between the parties of funded work, a lease or a team.

    Media:
      type: object
      required: [id, url, thumbnail_url]
      properties:
        id: { type: string, format: uuid }
        url:
          type: string
          description: Signed URL. It stays the same for a day, then expires.
        thumbnail_url: { type: string }

    ReasonRequest:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 1000
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'

    PasswordRequest:
      type: object
      additionalProperties: false
      required: [password]
      properties:
        password: { type: string, minLength: 1, maxLength: 200 }

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }

    Verification:
      type: string
      description: A revoked verification is `rejected`.
      enum: [pending, verified, rejected]

    SignUpRequest:
      type: object
      additionalProperties: false
      required: [email, password, roles]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/NewPassword' }
        roles:
          type: array
          minItems: 1
          maxItems: 5
          items: { $ref: '#/components/schemas/Role' }

    Signup:
      type: object
      required: [signup_id]
      properties:
        signup_id: { type: string, format: uuid }

    ResendCodeRequest:
      type: object
      additionalProperties: false
      required: [signup_id]
      properties:
        signup_id: { type: string, format: uuid }

    VerifySignupRequest:
      type: object
      additionalProperties: false
      required: [signup_id, code]
      properties:
        signup_id: { type: string, format: uuid }
        code: { type: string, minLength: 1, maxLength: 20 }

    SignInRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string, minLength: 1, maxLength: 200 }

    StartPasswordResetRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }

    CompletePasswordResetRequest:
      type: object
      additionalProperties: false
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, minLength: 1, maxLength: 20 }
        password: { $ref: '#/components/schemas/NewPassword' }

    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    User:
      type: object
      required: [id, email, email_verified, name, phone, roles, professional_profiles, created_at]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        email_verified: { type: boolean }
        name: { type: string, description: Empty until profile setup. }
        phone: { type: string, description: E.164. Empty until profile setup. }
        roles: { type: array, items: { $ref: '#/components/schemas/Role' } }
        professional_profiles:
          { type: array, items: { $ref: '#/components/schemas/ProfessionalProfile' } }
        created_at: { type: string, format: date-time }
        deletion_requested_at: { type: string, format: date-time }

    UpdateUserRequest:
      type: object
      additionalProperties: false
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'
        phone:
          type: string
          minLength: 1
          maxLength: 40
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'

    AddRoleRequest:
      type: object
      additionalProperties: false
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/Role' }

    ChangePasswordRequest:
      type: object
      additionalProperties: false
      required: [current_password, password]
      properties:
        current_password: { type: string, minLength: 1, maxLength: 200 }
        password: { $ref: '#/components/schemas/NewPassword' }

    DeletionBlocker:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string }
        link: { $ref: '#/components/schemas/DeepLink' }

    DeletionStatus:
      type: object
      required: [blockers, wallet_balance_kobo]
      properties:
        blockers: { type: array, items: { $ref: '#/components/schemas/DeletionBlocker' } }
        wallet_balance_kobo: { $ref: '#/components/schemas/Kobo' }
        requested_at: { type: string, format: date-time }
        erase_at: { type: string, format: date-time }

    MediaPurpose:
      type: string
      enum: [photo, id_document]

    MediaVariant:
      type: string
      enum: [full, thumbnail]

    UploadMediaRequest:
      type: object
      additionalProperties: false
      required: [file, purpose]
      properties:
        file: { type: string, format: binary }
        purpose: { $ref: '#/components/schemas/MediaPurpose' }

    PlacePrecision:
      type: string
      description: '`region` means that the user must pick a point.'
      enum: [locality, region]

    Place:
      type: object
      required: [name, state, lat, lng, precision]
      properties:
        name: { type: string }
        state: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        precision: { $ref: '#/components/schemas/PlacePrecision' }

    PlacePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Place' } }
        next_cursor: { type: string, nullable: true }

    ProfessionalProfile:
      type: object
      description: A professional's own view of their profile.
      required:
        [
          kind,
          trades,
          lat,
          lng,
          area_name,
          radius_km,
          verification,
          documents,
          rating_avg,
          rating_count,
        ]
      properties:
        kind: { $ref: '#/components/schemas/ProfessionalKind' }
        trades: { type: array, items: { $ref: '#/components/schemas/Trade' } }
        business_name: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        area_name: { type: string }
        radius_km: { type: integer }
        verification: { $ref: '#/components/schemas/Verification' }
        rejection_reason: { type: string }
        documents: { type: array, items: { $ref: '#/components/schemas/Media' } }
        rating_avg: { type: number, format: double }
        rating_count: { type: integer }

    SaveProfessionalProfileRequest:
      type: object
      additionalProperties: false
      required: [lat, lng, radius_km]
      properties:
        trades:
          type: array
          maxItems: 14
          items: { $ref: '#/components/schemas/Trade' }
          description: Required for an artisan.
        business_name: { type: string, maxLength: 120, description: Required for a supplier. }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        radius_km: { type: integer, minimum: 1, maximum: 50 }
        document_ids:
          type: array
          maxItems: 4
          items: { type: string, format: uuid }
          description: Required at first. Omit it to keep the documents and the verification.

    ProfessionalSummary:
      type: object
      required:
        [
          user_id,
          kind,
          name,
          trades,
          area_name,
          is_verified,
          rating_avg,
          rating_count,
          completed_count,
        ]
      properties:
        user_id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ProfessionalKind' }
        name:
          type: string
          description: The business name of a supplier; the personal name of an artisan.
        trades: { type: array, items: { $ref: '#/components/schemas/Trade' } }
        area_name: { type: string }
        is_verified: { type: boolean }
        rating_avg: { type: number, format: double }
        rating_count: { type: integer }
        completed_count: { type: integer }

    ProfessionalDetail:
      type: object
      required: [professional, radius_km, member_since, is_favourite, recent_reviews]
      properties:
        professional: { $ref: '#/components/schemas/ProfessionalSummary' }
        radius_km: { type: integer }
        member_since: { type: string, format: date-time }
        is_favourite: { type: boolean }
        recent_reviews: { type: array, items: { $ref: '#/components/schemas/Review' } }

    Review:
      type: object
      required: [id, reviewer, subject_id, stars, text, created_at]
      properties:
        id: { type: string, format: uuid }
        reviewer: { $ref: '#/components/schemas/Person' }
        subject_id: { type: string, format: uuid }
        stars: { type: integer }
        text: { type: string }
        created_at: { type: string, format: date-time }

    CreateReviewRequest:
      type: object
      additionalProperties: false
      required: [stars]
      properties:
        stars: { type: integer, minimum: 1, maximum: 5 }
        text: { type: string, maxLength: 1000 }

    InviteProfessionalRequest:
      type: object
      additionalProperties: false
      required: [user_id]
      properties:
        user_id: { type: string, format: uuid }

    ReviewPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Review' } }
        next_cursor: { type: string, nullable: true }

    ProfessionalSummaryPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ProfessionalSummary' } }
        next_cursor: { type: string, nullable: true }

    HomeTaskKind:
      type: string
      enum:
        [
          compare_quotes,
          finish_payment,
          confirm_work,
          rate_work,
          answer_question,
          respond_to_visit,
          review_change_order,
          respond_to_dispute,
          start_work,
          dispatch_order,
          confirm_receipt,
          rent_due,
          lease_expiring,
        ]

    HomeTask:
      type: object
      description: Something that needs the caller now.
      required: [kind, title, link]
      properties:
        kind: { $ref: '#/components/schemas/HomeTaskKind' }
        title: { type: string, description: 'The job, order or unit concerned.' }
        link: { $ref: '#/components/schemas/DeepLink' }
        count: { type: integer }
        amount_kobo: { $ref: '#/components/schemas/Kobo' }
        date: { $ref: '#/components/schemas/Date' }

    Home:
      type: object
      required: [tasks, invitations, upcoming_visits, active_jobs, tenancies, approvals]
      properties:
        tasks: { type: array, items: { $ref: '#/components/schemas/HomeTask' } }
        invitations: { type: array, items: { $ref: '#/components/schemas/Invitation' } }
        upcoming_visits: { type: array, items: { $ref: '#/components/schemas/Visit' } }
        active_jobs: { type: array, items: { $ref: '#/components/schemas/JobSummary' } }
        tenancies: { type: array, items: { $ref: '#/components/schemas/Lease' } }
        approvals: { type: array, items: { $ref: '#/components/schemas/Approval' } }
        portfolio: { $ref: '#/components/schemas/PortfolioSummary' }

    Urgency:
      type: string
      enum: [low, normal, urgent]

    JobStatus:
      type: string
      enum:
        [
          awaiting_owner_approval,
          open,
          quoted,
          accepted,
          in_progress,
          awaiting_confirmation,
          completed,
          rated,
          rejected,
          cancelled,
        ]

    JobAction:
      type: string
      enum:
        [
          approve,
          reject,
          cancel,
          invite_artisan,
          send_quote,
          ask_question,
          answer_question,
          chat,
          propose_visit,
          post_progress,
          request_advance,
          propose_change_order,
          mark_done,
          request_rework,
          confirm,
          raise_dispute,
          rate,
          view_receipt,
        ]

    JobEventKind:
      type: string
      enum:
        [
          reported,
          approved,
          rejected,
          cancelled,
          quote_approved,
          quote_rejected,
          funded,
          progress,
          advance_paid,
          change_order_proposed,
          change_order_approved,
          change_order_rejected,
          change_order_funded,
          materials_refunded,
          visit_agreed,
          marked_done,
          rework_requested,
          disputed,
          dispute_resolved,
          completed,
        ]

    CreateJobRequest:
      type: object
      description: Give `property_id` (and `unit_id`), or `address`. An address without `lat` and `lng` is geocoded.
      additionalProperties: false
      required: [id, category, title, description, photo_ids, urgency]
      properties:
        id: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/Trade' }
        title:
          type: string
          minLength: 1
          maxLength: 120
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'
        description:
          type: string
          minLength: 20
          maxLength: 1000
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'
        photo_ids:
          type: array
          minItems: 1
          maxItems: 8
          items: { type: string, format: uuid }
        urgency: { $ref: '#/components/schemas/Urgency' }
        property_id: { type: string, format: uuid }
        unit_id: { type: string, format: uuid }
        address:
          type: string
          minLength: 1
          maxLength: 300
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        invited_artisan_id:
          type: string
          format: uuid
          description: A favourite who sees the job even outside their radius.

    JobSummary:
      type: object
      required:
        [id, category, title, urgency, status, area_name, quote_count, is_disputed, created_at]
      properties:
        id: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/Trade' }
        title: { type: string }
        urgency: { $ref: '#/components/schemas/Urgency' }
        status: { $ref: '#/components/schemas/JobStatus' }
        area_name: { type: string }
        address:
          type: string
          description: Withheld from an artisan until their quote is funded.
        unit_label: { type: string }
        distance_km: { type: integer }
        thumbnail_url: { type: string }
        quote_count: { type: integer }
        own_quote_status: { $ref: '#/components/schemas/QuoteStatus' }
        amount_kobo:
          allOf:
            - { $ref: '#/components/schemas/Kobo' }
          description: The funded amount, or else the artisan's own quote.
        is_disputed: { type: boolean }
        created_at: { type: string, format: date-time }

    JobEvent:
      type: object
      required: [id, kind, at]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/JobEventKind' }
        actor: { $ref: '#/components/schemas/Person' }
        note: { type: string }
        photo: { $ref: '#/components/schemas/Media' }
        amount_kobo: { $ref: '#/components/schemas/Kobo' }
        at: { type: string, format: date-time }

    JobDetail:
      type: object
      description: Until their quote is funded, an artisan gets no address, point, property, contact, escrow or competing quote.
      required:
        [
          id,
          category,
          title,
          description,
          urgency,
          status,
          photos,
          area_name,
          viewer_side,
          quote_count,
          quotes,
          escrow,
          thread_id,
          timeline,
          advances,
          questions,
          visits,
          change_orders,
          reviews,
          allowed_actions,
          created_at,
        ]
      properties:
        id: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/Trade' }
        title: { type: string }
        description: { type: string }
        urgency: { $ref: '#/components/schemas/Urgency' }
        status: { $ref: '#/components/schemas/JobStatus' }
        photos: { type: array, items: { $ref: '#/components/schemas/Media' } }
        area_name: { type: string }
        distance_km: { type: integer }
        address: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        property_id: { type: string, format: uuid }
        unit_id: { type: string, format: uuid }
        unit_label: { type: string }
        viewer_side: { $ref: '#/components/schemas/Side' }
        requester: { $ref: '#/components/schemas/Contact' }
        artisan: { $ref: '#/components/schemas/Contact' }
        accepted_quote_id: { type: string, format: uuid }
        quote_count: { type: integer }
        quotes: { type: array, items: { $ref: '#/components/schemas/Quote' } }
        escrow: { nullable: true, allOf: [$ref: '#/components/schemas/Escrow'] }
        thread_id: { type: string, format: uuid, nullable: true }
        timeline: { type: array, items: { $ref: '#/components/schemas/JobEvent' } }
        advances: { type: array, items: { $ref: '#/components/schemas/Advance' } }
        advance_available_kobo: { $ref: '#/components/schemas/Kobo' }
        questions: { type: array, items: { $ref: '#/components/schemas/Question' } }
        visits: { type: array, items: { $ref: '#/components/schemas/Visit' } }
        change_orders: { type: array, items: { $ref: '#/components/schemas/ChangeOrder' } }
        supplier_order: { $ref: '#/components/schemas/OrderSummary' }
        reviews: { type: array, items: { $ref: '#/components/schemas/Review' } }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/JobAction' } }
        created_at: { type: string, format: date-time }

    ReworkRequest:
      type: object
      additionalProperties: false
      required: [note]
      properties:
        note:
          type: string
          minLength: 1
          maxLength: 1000
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'

    CreateProgressUpdateRequest:
      type: object
      additionalProperties: false
      required: [id, photo_id]
      properties:
        id: { type: string, format: uuid }
        photo_id: { type: string, format: uuid }
        note: { type: string, maxLength: 1000 }

    ProgressUpdate:
      type: object
      required: [id, job_id, note, at]
      properties:
        id: { type: string, format: uuid }
        job_id: { type: string, format: uuid }
        photo: { $ref: '#/components/schemas/Media' }
        note: { type: string }
        at: { type: string, format: date-time }

    ApprovalKind:
      type: string
      enum: [issue, quote, change_order]

    Approval:
      type: object
      required: [id, kind, job_id, job_title, category, urgency, address, from_name, created_at]
      properties:
        id:
          type: string
          format: uuid
          description: The id of the job, quote or change order.
        kind: { $ref: '#/components/schemas/ApprovalKind' }
        job_id: { type: string, format: uuid }
        job_title: { type: string }
        category: { $ref: '#/components/schemas/Trade' }
        urgency: { $ref: '#/components/schemas/Urgency' }
        address: { type: string }
        unit_label: { type: string }
        from_name: { type: string }
        amount_kobo: { $ref: '#/components/schemas/Kobo' }
        created_at: { type: string, format: date-time }

    JobSummaryPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/JobSummary' } }
        next_cursor: { type: string, nullable: true }

    ApprovalPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Approval' } }
        next_cursor: { type: string, nullable: true }

    QuoteStatus:
      type: string
      enum: [sent, accepted, declined, expired, withdrawn]

    LineType:
      type: string
      enum: [labour, material]

    QuoteAction:
      type: string
      enum: [accept, approve, reject, withdraw]

    ApprovalState:
      type: string
      description: "`awaiting_owner` means that the total is above the property's spending limit."
      enum: [not_required, awaiting_approver, awaiting_owner, approved]

    QuoteItemInput:
      type: object
      additionalProperties: false
      required: [desc, type, qty, unit_kobo]
      properties:
        desc:
          type: string
          minLength: 1
          maxLength: 200
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'
        type: { $ref: '#/components/schemas/LineType' }
        qty: { $ref: '#/components/schemas/Quantity' }
        unit_kobo: { $ref: '#/components/schemas/PriceKobo' }

    QuoteItem:
      type: object
      required: [desc, type, qty, unit_kobo, total_kobo, from_supplier]
      properties:
        desc: { type: string }
        type: { $ref: '#/components/schemas/LineType' }
        qty: { $ref: '#/components/schemas/Quantity' }
        unit_kobo: { $ref: '#/components/schemas/Kobo' }
        total_kobo: { $ref: '#/components/schemas/Kobo' }
        from_supplier: { type: boolean }

    CreateQuoteRequest:
      type: object
      additionalProperties: false
      required: [id, items, days, valid_until]
      properties:
        id: { type: string, format: uuid }
        items:
          type: array
          minItems: 1
          maxItems: 100
          items: { $ref: '#/components/schemas/QuoteItemInput' }
        days: { type: integer, minimum: 1, maximum: 365 }
        valid_until: { $ref: '#/components/schemas/Date' }
        supplier_quote_id:
          type: string
          format: uuid
          description: The server appends its in-stock lines and its delivery fee to `items`.
        pay_supplier:
          type: boolean
          description: Place the order with the client's payment and pay the supplier from its own escrow.

    AttachedSupplierQuote:
      type: object
      required: [id, supplier, total_kobo]
      properties:
        id: { type: string, format: uuid }
        supplier: { $ref: '#/components/schemas/Person' }
        total_kobo: { $ref: '#/components/schemas/Kobo' }

    Quote:
      type: object
      required:
        [
          id,
          job_id,
          artisan_id,
          artisan,
          items,
          labour_kobo,
          materials_kobo,
          total_kobo,
          days,
          valid_until,
          status,
          approval_state,
          pay_supplier,
          allowed_actions,
          created_at,
        ]
      properties:
        id: { type: string, format: uuid }
        job_id: { type: string, format: uuid }
        artisan_id: { type: string, format: uuid }
        artisan: { $ref: '#/components/schemas/ProfessionalSummary' }
        items: { type: array, items: { $ref: '#/components/schemas/QuoteItem' } }
        labour_kobo: { $ref: '#/components/schemas/Kobo' }
        materials_kobo: { $ref: '#/components/schemas/Kobo' }
        total_kobo: { $ref: '#/components/schemas/Kobo' }
        days: { type: integer }
        valid_until: { $ref: '#/components/schemas/Date' }
        status: { $ref: '#/components/schemas/QuoteStatus' }
        approval_state: { $ref: '#/components/schemas/ApprovalState' }
        rejection_reason: { type: string }
        supplier_quote: { $ref: '#/components/schemas/AttachedSupplierQuote' }
        pay_supplier: { type: boolean }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/QuoteAction' } }
        created_at: { type: string, format: date-time }

    AdvanceStatus:
      type: string
      enum: [requested, approved, paid, rejected]

    CreateAdvanceRequest:
      type: object
      additionalProperties: false
      required: [amount_kobo]
      properties:
        amount_kobo: { $ref: '#/components/schemas/PositiveKobo' }

    Advance:
      type: object
      required: [id, job_id, amount_kobo, status, created_at]
      properties:
        id: { type: string, format: uuid }
        job_id: { type: string, format: uuid }
        amount_kobo: { $ref: '#/components/schemas/Kobo' }
        status: { $ref: '#/components/schemas/AdvanceStatus' }
        rejection_reason: { type: string }
        created_at: { type: string, format: date-time }

    CreateQuestionRequest:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        id: { type: string, format: uuid }
        text:
          type: string
          minLength: 1
          maxLength: 500
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'

    AnswerQuestionRequest:
      type: object
      additionalProperties: false
      required: [answer]
      properties:
        answer:
          type: string
          minLength: 1
          maxLength: 1000
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'
        photo_id: { type: string, format: uuid }

    Question:
      type: object
      required: [id, text, created_at]
      properties:
        id: { type: string, format: uuid }
        text: { type: string }
        asker:
          allOf:
            - { $ref: '#/components/schemas/Person' }
          description: Withheld from other artisans.
        answer: { type: string }
        answer_photo: { $ref: '#/components/schemas/Media' }
        answered_at: { type: string, format: date-time }
        created_at: { type: string, format: date-time }

    VisitStatus:
      type: string
      enum: [proposed, accepted, replaced, cancelled]

    ProposeVisitRequest:
      type: object
      additionalProperties: false
      required: [starts_at, ends_at]
      properties:
        id: { type: string, format: uuid }
        starts_at: { type: string, format: date-time }
        ends_at: { type: string, format: date-time }

    Visit:
      type: object
      required: [id, job_id, job_title, starts_at, ends_at, status, proposer, can_accept]
      properties:
        id: { type: string, format: uuid }
        job_id: { type: string, format: uuid }
        job_title: { type: string }
        starts_at: { type: string, format: date-time }
        ends_at: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/VisitStatus' }
        proposer: { $ref: '#/components/schemas/Person' }
        can_accept: { type: boolean }

    CreateChangeOrderRequest:
      type: object
      additionalProperties: false
      required: [id, items, reason, photo_id]
      properties:
        id: { type: string, format: uuid }
        items:
          type: array
          minItems: 1
          maxItems: 100
          items: { $ref: '#/components/schemas/QuoteItemInput' }
        reason:
          type: string
          minLength: 1
          maxLength: 1000
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'
        photo_id: { type: string, format: uuid }

    ChangeOrder:
      type: object
      required:
        [
          id,
          job_id,
          items,
          labour_kobo,
          materials_kobo,
          total_kobo,
          reason,
          status,
          approval_state,
          allowed_actions,
          created_at,
        ]
      properties:
        id: { type: string, format: uuid }
        job_id: { type: string, format: uuid }
        items: { type: array, items: { $ref: '#/components/schemas/QuoteItem' } }
        labour_kobo: { $ref: '#/components/schemas/Kobo' }
        materials_kobo: { $ref: '#/components/schemas/Kobo' }
        total_kobo: { $ref: '#/components/schemas/Kobo' }
        reason: { type: string }
        photo: { $ref: '#/components/schemas/Media' }
        status: { $ref: '#/components/schemas/QuoteStatus' }
        approval_state: { $ref: '#/components/schemas/ApprovalState' }
        rejection_reason: { type: string }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/QuoteAction' } }
        created_at: { type: string, format: date-time }

    EscrowStatus:
      type: string
      enum: [pending_payment, held, partially_released, released, refunded, disputed, expired]

    RefType:
      type: string
      enum: [job, order]

    CheckoutPurpose:
      type: string
      enum: [quote, change_order, supplier_quote]

    CheckoutStatus:
      type: string
      enum: [open, paid, closed]

    ChargeStatus:
      type: string
      enum: [pending, succeeded, failed]

    BankTransferInstructions:
      type: object
      required: [bank_name, account_name, account_number, reference]
      properties:
        bank_name: { type: string }
        account_name: { type: string }
        account_number: { type: string }
        reference: { type: string }

    Checkout:
      type: object
      required: [id, purpose, source_id, status, amount_kobo, expires_at]
      properties:
        id: { type: string, format: uuid }
        purpose: { $ref: '#/components/schemas/CheckoutPurpose' }
        source_id:
          type: string
          format: uuid
          description: The quote, change order or supplier quote to accept again for a retry.
        status: { $ref: '#/components/schemas/CheckoutStatus' }
        amount_kobo:
          allOf:
            - { $ref: '#/components/schemas/Kobo' }
          description: It includes the share of a supplier who is paid from escrow.
        expires_at: { type: string, format: date-time }
        charge_status:
          allOf:
            - { $ref: '#/components/schemas/ChargeStatus' }
          description: The latest attempt. Absent when the gateway started none.
        checkout_url: { type: string }
        bank_transfer: { $ref: '#/components/schemas/BankTransferInstructions' }

    Escrow:
      type: object
      required:
        [
          id,
          ref_type,
          ref_id,
          title,
          status,
          amount_kobo,
          released_kobo,
          refunded_kobo,
          balance_kobo,
          payer,
          payee,
          created_at,
        ]
      properties:
        id: { type: string, format: uuid }
        ref_type: { $ref: '#/components/schemas/RefType' }
        ref_id: { type: string, format: uuid }
        title: { type: string }
        status: { $ref: '#/components/schemas/EscrowStatus' }
        amount_kobo: { $ref: '#/components/schemas/Kobo' }
        released_kobo:
          allOf:
            - { $ref: '#/components/schemas/Kobo' }
          description: Paid to the professional, advances included.
        refunded_kobo: { $ref: '#/components/schemas/Kobo' }
        balance_kobo: { $ref: '#/components/schemas/Kobo' }
        payer: { $ref: '#/components/schemas/Person' }
        payee: { $ref: '#/components/schemas/Person' }
        gateway_ref: { type: string }
        checkout:
          allOf:
            - { $ref: '#/components/schemas/Checkout' }
          description: The latest checkout, shown to the payer only.
        dispute_id: { type: string, format: uuid }
        receipt_number: { type: string }
        funded_at: { type: string, format: date-time }
        settled_at: { type: string, format: date-time }
        created_at: { type: string, format: date-time }

    EscrowPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Escrow' } }
        next_cursor: { type: string, nullable: true }

    DisputeStatus:
      type: string
      enum: [open, resolved]

    CreateDisputeRequest:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 2000
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'
        evidence_ids: { type: array, maxItems: 8, items: { type: string, format: uuid } }

    CreateDisputeStatementRequest:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        id: { type: string, format: uuid }
        text:
          type: string
          minLength: 1
          maxLength: 2000
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'
        evidence_ids: { type: array, maxItems: 8, items: { type: string, format: uuid } }

    DisputeStatement:
      type: object
      required: [id, author, side, text, evidence, created_at]
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Person' }
        side: { $ref: '#/components/schemas/Side' }
        text: { type: string }
        evidence: { type: array, items: { $ref: '#/components/schemas/Media' } }
        created_at: { type: string, format: date-time }

    Dispute:
      type: object
      required:
        [id, escrow_id, escrow, status, reason, evidence, statements, can_respond, created_at]
      properties:
        id: { type: string, format: uuid }
        escrow_id: { type: string, format: uuid }
        escrow: { $ref: '#/components/schemas/Escrow' }
        status: { $ref: '#/components/schemas/DisputeStatus' }
        raised_by:
          allOf:
            - { $ref: '#/components/schemas/Person' }
          description: Absent when an admin opened the dispute.
        raised_by_side: { $ref: '#/components/schemas/Side' }
        reason: { type: string }
        evidence: { type: array, items: { $ref: '#/components/schemas/Media' } }
        statements: { type: array, items: { $ref: '#/components/schemas/DisputeStatement' } }
        can_respond: { type: boolean }
        resolution_kobo_to_client: { $ref: '#/components/schemas/Kobo' }
        resolution_kobo_to_professional: { $ref: '#/components/schemas/Kobo' }
        resolution_note: { type: string }
        resolved_at: { type: string, format: date-time }
        created_at: { type: string, format: date-time }

    WalletTransactionKind:
      type: string
      enum: [credit, advance, refund, withdrawal]

    PayoutStatus:
      type: string
      enum: [pending, paid, failed]

    Bank:
      type: object
      required: [code, name]
      properties:
        code: { type: string }
        name: { type: string }

    BankAccount:
      type: object
      required: [bank_code, bank_name, account_number, account_name]
      properties:
        bank_code: { type: string }
        bank_name: { type: string }
        account_number: { type: string }
        account_name: { type: string }

    SaveBankAccountRequest:
      type: object
      additionalProperties: false
      required: [bank_code, account_number, account_name, password]
      properties:
        bank_code: { type: string, minLength: 1, maxLength: 20 }
        account_number:
          type: string
          minLength: 1
          maxLength: 30
          description: Exactly 10 digits once spaces and hyphens are removed.
        account_name:
          type: string
          minLength: 1
          maxLength: 120
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'
        password: { type: string, minLength: 1, maxLength: 200 }

    Wallet:
      type: object
      required:
        [
          balance_kobo,
          incoming_escrow_kobo,
          outgoing_escrow_kobo,
          earned_kobo,
          pending_withdrawal_kobo,
          minimum_withdrawal_kobo,
        ]
      properties:
        balance_kobo: { $ref: '#/components/schemas/Kobo' }
        incoming_escrow_kobo:
          allOf:
            - { $ref: '#/components/schemas/Kobo' }
          description: Held for the caller's work.
        outgoing_escrow_kobo:
          allOf:
            - { $ref: '#/components/schemas/Kobo' }
          description: Paid by the caller and still held.
        earned_kobo: { $ref: '#/components/schemas/Kobo' }
        pending_withdrawal_kobo: { $ref: '#/components/schemas/Kobo' }
        minimum_withdrawal_kobo: { $ref: '#/components/schemas/Kobo' }
        bank_account: { $ref: '#/components/schemas/BankAccount' }
        withdrawals_blocked_until: { type: string, format: date-time }

    WalletTransaction:
      type: object
      required: [id, kind, amount_kobo, status, title, at]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/WalletTransactionKind' }
        amount_kobo: { $ref: '#/components/schemas/Kobo' }
        status: { $ref: '#/components/schemas/PayoutStatus' }
        title: { type: string }
        link: { $ref: '#/components/schemas/DeepLink' }
        failure_reason: { type: string }
        at: { type: string, format: date-time }

    CreateWithdrawalRequest:
      type: object
      additionalProperties: false
      required: [id, amount_kobo]
      properties:
        id: { type: string, format: uuid }
        amount_kobo: { $ref: '#/components/schemas/PositiveKobo' }

    BankPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Bank' } }
        next_cursor: { type: string, nullable: true }

    WalletTransactionPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/WalletTransaction' } }
        next_cursor: { type: string, nullable: true }

    Thread:
      type: object
      required: [id, ref_type, ref_id, title, counterpart, unread_count, updated_at]
      properties:
        id: { type: string, format: uuid }
        ref_type: { $ref: '#/components/schemas/RefType' }
        ref_id: { type: string, format: uuid }
        title: { type: string }
        counterpart: { $ref: '#/components/schemas/Contact' }
        last_message: { $ref: '#/components/schemas/Message' }
        unread_count: { type: integer }
        updated_at: { type: string, format: date-time }

    Message:
      type: object
      required: [id, thread_id, sequence_number, sender_id, sender_name, body, at]
      properties:
        id: { type: string, format: uuid }
        thread_id: { type: string, format: uuid }
        sequence_number:
          type: integer
          format: int64
          minimum: 0
          description: Starts at 1 in each thread and has no gaps.
        sender_id: { type: string, format: uuid }
        sender_name: { type: string }
        body: { type: string }
        image: { $ref: '#/components/schemas/Media' }
        at: { type: string, format: date-time }

    CreateMessageRequest:
      type: object
      additionalProperties: false
      required: [id]
      properties:
        id: { type: string, format: uuid }
        body: { type: string, maxLength: 4000 }
        image_id: { type: string, format: uuid }

    MarkThreadReadRequest:
      type: object
      additionalProperties: false
      required: [sequence_number]
      properties:
        sequence_number: { type: integer, format: int64, minimum: 0 }

    ThreadPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Thread' } }
        next_cursor: { type: string, nullable: true }

    MessagePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        next_cursor: { type: string, nullable: true }

    NotificationKind:
      type: string
      enum: [job, quote, approval, payment, progress, visit, dispute, order, lease, team, account]

    Notification:
      type: object
      required: [id, kind, title, body, link, is_read, created_at]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        title: { type: string }
        body: { type: string }
        link: { $ref: '#/components/schemas/DeepLink' }
        is_read: { type: boolean }
        created_at: { type: string, format: date-time }

    UnreadCounts:
      type: object
      required: [notification_count, message_count]
      properties:
        notification_count: { type: integer }
        message_count: { type: integer }

    NotificationPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        next_cursor: { type: string, nullable: true }

    PropertyRole:
      type: string
      enum: [owner, org_owner, manager, member]

    PropertyAction:
      type: string
      enum:
        [
          edit,
          archive,
          restore,
          manage_units,
          report_issue,
          set_spending_limit,
          invite_owner,
          hire_manager,
        ]

    PortfolioSummary:
      type: object
      required:
        [
          property_count,
          unit_count,
          occupied_unit_count,
          expiring_lease_count,
          arrears_lease_count,
          arrears_kobo,
        ]
      properties:
        property_count: { type: integer }
        unit_count: { type: integer }
        occupied_unit_count: { type: integer }
        expiring_lease_count: { type: integer }
        arrears_lease_count: { type: integer }
        arrears_kobo: { $ref: '#/components/schemas/Kobo' }

    Property:
      type: object
      required:
        [
          id,
          address,
          area_name,
          lat,
          lng,
          owner_name,
          unit_count,
          occupied_unit_count,
          active_job_count,
          expiring_lease_count,
          arrears_kobo,
          viewer_role,
          allowed_actions,
          is_archived,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        address: { type: string }
        area_name: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        owner_user_id: { type: string, format: uuid }
        owner_name: { type: string }
        offplatform_owner_name: { type: string }
        manager_org_id: { type: string, format: uuid }
        manager_org_name: { type: string }
        spending_limit_kobo: { $ref: '#/components/schemas/Kobo' }
        unit_count: { type: integer }
        occupied_unit_count: { type: integer }
        active_job_count: { type: integer }
        expiring_lease_count: { type: integer }
        arrears_kobo: { $ref: '#/components/schemas/Kobo' }
        owner_invitation:
          allOf:
            - { $ref: '#/components/schemas/Invitation' }
          description: Absent from lists.
        viewer_role: { $ref: '#/components/schemas/PropertyRole' }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/PropertyAction' } }
        is_archived: { type: boolean }

    CreatePropertyRequest:
      type: object
      description: The caller is the owner unless `offplatform_owner_name` is given.
      additionalProperties: false
      required: [address, lat, lng]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, maxLength: 120 }
        address:
          type: string
          minLength: 1
          maxLength: 300
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        offplatform_owner_name:
          type: string
          minLength: 1
          maxLength: 120
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'
        manager_org_id: { type: string, format: uuid }

    UpdatePropertyRequest:
      type: object
      additionalProperties: false
      properties:
        name: { type: string, maxLength: 120 }
        address:
          type: string
          minLength: 1
          maxLength: 300
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        offplatform_owner_name:
          type: string
          minLength: 1
          maxLength: 120
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'

    SpendingLimitRequest:
      type: object
      additionalProperties: false
      properties:
        spending_limit_kobo:
          allOf:
            - { $ref: '#/components/schemas/NonNegativeKobo' }
          description: Omit it to remove the limit.

    Unit:
      type: object
      required: [id, property_id, label, is_archived]
      properties:
        id: { type: string, format: uuid }
        property_id: { type: string, format: uuid }
        label: { type: string }
        current_lease: { $ref: '#/components/schemas/Lease' }
        is_archived: { type: boolean }

    UnitDetail:
      type: object
      required: [unit, property, leases]
      properties:
        unit: { $ref: '#/components/schemas/Unit' }
        property: { $ref: '#/components/schemas/Property' }
        leases: { type: array, items: { $ref: '#/components/schemas/Lease' } }

    SaveUnitRequest:
      type: object
      additionalProperties: false
      required: [label]
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 60
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'

    PropertyPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Property' } }
        next_cursor: { type: string, nullable: true }

    UnitPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Unit' } }
        next_cursor: { type: string, nullable: true }

    PropertyIDs:
      type: object
      required: [ids]
      properties:
        ids: { type: array, items: { type: string, format: uuid } }

    RentCycle:
      type: string
      enum: [monthly, yearly]

    LeaseStatus:
      type: string
      enum: [invited, active, ended]

    LeaseFilter:
      type: string
      description: "`own` lists the caller's leases as a tenant; the others list leases on properties in their portfolio."
      enum: [own, expiring, rent_due]

    LeaseAction:
      type: string
      enum: [resend_invitation, revoke_invitation, renew, end, record_payment, report_issue, edit]

    Lease:
      type: object
      required:
        [
          id,
          unit_id,
          unit_label,
          property_id,
          address,
          landlord_name,
          invite_email,
          rent_kobo,
          rent_cycle,
          start_date,
          end_date,
          status,
          is_expiring,
          due_kobo,
          paid_kobo,
          arrears_kobo,
          allowed_actions,
          is_cancelled,
        ]
      properties:
        id: { type: string, format: uuid }
        unit_id: { type: string, format: uuid }
        unit_label: { type: string }
        property_id: { type: string, format: uuid }
        address: { type: string }
        landlord_name: { type: string }
        tenant_user_id: { type: string, format: uuid }
        tenant: { $ref: '#/components/schemas/Contact' }
        invite_email: { type: string, description: Empty for a tenant who was not invited. }
        invitation_id:
          type: string
          format: uuid
          description: The invitation, while it is pending or declined.
        rent_kobo: { $ref: '#/components/schemas/Kobo' }
        rent_cycle: { $ref: '#/components/schemas/RentCycle' }
        start_date: { $ref: '#/components/schemas/Date' }
        end_date: { $ref: '#/components/schemas/Date' }
        status: { $ref: '#/components/schemas/LeaseStatus' }
        is_expiring: { type: boolean }
        due_kobo: { $ref: '#/components/schemas/Kobo' }
        paid_kobo: { $ref: '#/components/schemas/Kobo' }
        arrears_kobo: { $ref: '#/components/schemas/Kobo' }
        next_due_date: { $ref: '#/components/schemas/Date' }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/LeaseAction' } }
        is_cancelled:
          type: boolean
          description: The invitation was revoked, or the lease was ended before it began. It owes nothing.
        invitation_status: { $ref: '#/components/schemas/InvitationStatus' }
        offplatform_tenant_name:
          type: string
          description: What the landlord calls a tenant who has not accepted.
        landlord_contact:
          allOf:
            - { $ref: '#/components/schemas/Contact' }
          description: The hired manager, or else the owner.

    LeaseDetail:
      type: object
      required: [lease, due_dates, payments]
      properties:
        lease: { $ref: '#/components/schemas/Lease' }
        due_dates: { type: array, items: { $ref: '#/components/schemas/Date' } }
        payments: { type: array, items: { $ref: '#/components/schemas/RentPayment' } }

    CreateLeaseRequest:
      type: object
      description: Give `invite_email`, `offplatform_tenant_name` or both.
      additionalProperties: false
      required: [rent_kobo, rent_cycle, start_date, end_date]
      properties:
        id: { type: string, format: uuid }
        invite_email:
          allOf:
            - { $ref: '#/components/schemas/Email' }
          x-go-type-skip-optional-pointer: true
        offplatform_tenant_name: { type: string, maxLength: 120 }
        rent_kobo: { $ref: '#/components/schemas/PriceKobo' }
        rent_cycle: { $ref: '#/components/schemas/RentCycle' }
        start_date: { $ref: '#/components/schemas/Date' }
        end_date: { $ref: '#/components/schemas/Date' }

    RenewLeaseRequest:
      type: object
      description: The new lease starts on the day after this one ends.
      additionalProperties: false
      required: [rent_kobo, rent_cycle, end_date]
      properties:
        rent_kobo: { $ref: '#/components/schemas/PriceKobo' }
        rent_cycle: { $ref: '#/components/schemas/RentCycle' }
        end_date: { $ref: '#/components/schemas/Date' }

    EndLeaseRequest:
      type: object
      additionalProperties: false
      required: [end_date]
      properties:
        end_date: { $ref: '#/components/schemas/Date' }

    RentPayment:
      type: object
      required: [id, lease_id, amount_kobo, paid_on, note, receipt_number, recorded_by, is_voided]
      properties:
        id: { type: string, format: uuid }
        lease_id: { type: string, format: uuid }
        amount_kobo: { $ref: '#/components/schemas/Kobo' }
        paid_on: { $ref: '#/components/schemas/Date' }
        note: { type: string }
        receipt_number: { type: string }
        recorded_by: { $ref: '#/components/schemas/Person' }
        is_voided: { type: boolean }

    CreateRentPaymentRequest:
      type: object
      additionalProperties: false
      required: [id, amount_kobo, paid_on]
      properties:
        id: { type: string, format: uuid }
        amount_kobo: { $ref: '#/components/schemas/PositiveKobo' }
        paid_on: { $ref: '#/components/schemas/Date' }
        note: { type: string, maxLength: 300 }

    LeasePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Lease' } }
        next_cursor: { type: string, nullable: true }

    UpdateLeaseRequest:
      type: object
      additionalProperties: false
      properties:
        invite_email:
          allOf:
            - { $ref: '#/components/schemas/Email' }
          description: It can change until the tenant accepts. The new address is invited.
        rent_kobo: { $ref: '#/components/schemas/PriceKobo' }
        rent_cycle: { $ref: '#/components/schemas/RentCycle' }
        start_date: { $ref: '#/components/schemas/Date' }
        end_date: { $ref: '#/components/schemas/Date' }
        offplatform_tenant_name: { type: string, maxLength: 120 }

    OrgRole:
      type: string
      enum: [manager, member]

    Org:
      type: object
      required: [id, name, owner_user_id]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        owner_user_id: { type: string, format: uuid }

    SaveOrgRequest:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'

    OrgMember:
      type: object
      required: [user, email, role, property_ids]
      properties:
        user: { $ref: '#/components/schemas/Contact' }
        email: { type: string }
        role: { $ref: '#/components/schemas/OrgRole' }
        property_ids: { type: array, items: { type: string, format: uuid } }

    OrgMembership:
      type: object
      required: [org, role, property_count]
      properties:
        org: { $ref: '#/components/schemas/Org' }
        role: { $ref: '#/components/schemas/OrgRole' }
        property_count: { type: integer }

    HiredManager:
      type: object
      required: [org, contact, property_ids]
      properties:
        org: { $ref: '#/components/schemas/Org' }
        contact: { $ref: '#/components/schemas/Contact' }
        property_ids: { type: array, items: { type: string, format: uuid } }

    Team:
      type: object
      required: [members, memberships, managers, sent_invitations]
      properties:
        org:
          allOf:
            - { $ref: '#/components/schemas/Org' }
          description: The org that the caller owns. A user owns at most one.
        members: { type: array, items: { $ref: '#/components/schemas/OrgMember' } }
        memberships: { type: array, items: { $ref: '#/components/schemas/OrgMembership' } }
        managers: { type: array, items: { $ref: '#/components/schemas/HiredManager' } }
        sent_invitations: { type: array, items: { $ref: '#/components/schemas/Invitation' } }

    InviteMemberRequest:
      type: object
      additionalProperties: false
      required: [email, role, property_ids]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        role: { $ref: '#/components/schemas/OrgRole' }
        property_ids: { type: array, maxItems: 5000, items: { type: string, format: uuid } }

    UpdateMemberRequest:
      type: object
      additionalProperties: false
      required: [role, property_ids]
      properties:
        role: { $ref: '#/components/schemas/OrgRole' }
        property_ids: { type: array, maxItems: 5000, items: { type: string, format: uuid } }

    InviteManagerRequest:
      type: object
      additionalProperties: false
      required: [email, property_ids]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        property_ids:
          type: array
          minItems: 1
          maxItems: 5000
          items: { type: string, format: uuid }

    UpdateManagerRequest:
      type: object
      additionalProperties: false
      required: [property_ids]
      properties:
        property_ids:
          type: array
          minItems: 1
          maxItems: 5000
          items: { type: string, format: uuid }

    InvitationKind:
      type: string
      enum: [tenant, team_member, manager, owner]

    InvitationStatus:
      type: string
      enum: [pending, accepted, declined, revoked]

    Invitation:
      type: object
      required: [id, kind, status, email, inviter, subject, property_count, created_at]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/InvitationKind' }
        status: { $ref: '#/components/schemas/InvitationStatus' }
        email: { type: string }
        inviter: { $ref: '#/components/schemas/Person' }
        subject:
          type: string
          description: The unit, org or properties concerned, in words.
        role: { $ref: '#/components/schemas/OrgRole' }
        property_count: { type: integer }
        lease_terms: { $ref: '#/components/schemas/LeaseTerms' }
        created_at: { type: string, format: date-time }

    LeaseTerms:
      type: object
      required: [rent_kobo, rent_cycle, start_date, end_date]
      properties:
        rent_kobo: { $ref: '#/components/schemas/Kobo' }
        rent_cycle: { $ref: '#/components/schemas/RentCycle' }
        start_date: { $ref: '#/components/schemas/Date' }
        end_date: { $ref: '#/components/schemas/Date' }

    InviteOwnerRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }

    InvitationPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Invitation' } }
        next_cursor: { type: string, nullable: true }

    Spend:
      type: object
      required: [released_kobo, held_kobo, refunded_kobo, job_count]
      properties:
        released_kobo: { $ref: '#/components/schemas/Kobo' }
        held_kobo:
          allOf:
            - { $ref: '#/components/schemas/Kobo' }
          description: The balance at the end of the row's month, or else of the range.
        refunded_kobo: { $ref: '#/components/schemas/Kobo' }
        job_count: { type: integer }

    SpendRow:
      type: object
      required: [key, label, spend]
      properties:
        key:
          type: string
          description: A month, a property id, a category or an artisan id.
        label: { type: string }
        spend: { $ref: '#/components/schemas/Spend' }

    JobCounts:
      type: object
      required: [reported_count, active_count, completed_count, cancelled_count]
      properties:
        reported_count: { type: integer }
        active_count: { type: integer }
        completed_count: { type: integer }
        cancelled_count: { type: integer }

    PortfolioReport:
      type: object
      required: [total, job_counts, months, properties, categories, artisans]
      properties:
        total: { $ref: '#/components/schemas/Spend' }
        job_counts: { $ref: '#/components/schemas/JobCounts' }
        months: { type: array, items: { $ref: '#/components/schemas/SpendRow' } }
        properties:
          type: array
          items: { $ref: '#/components/schemas/SpendRow' }
          description: The 100 largest.
        categories: { type: array, items: { $ref: '#/components/schemas/SpendRow' } }
        artisans:
          type: array
          items: { $ref: '#/components/schemas/SpendRow' }
          description: The 100 largest, with suppliers paid from a job's payment.

    EarningsRow:
      type: object
      required: [key, earned_kobo, job_count]
      properties:
        key:
          type: string
          description: A month, a category, or `materials` for orders.
        earned_kobo: { $ref: '#/components/schemas/Kobo' }
        job_count: { type: integer }

    EarningsReport:
      type: object
      required: [earned_kobo, job_count, months, categories]
      properties:
        earned_kobo: { $ref: '#/components/schemas/Kobo' }
        job_count: { type: integer }
        months: { type: array, items: { $ref: '#/components/schemas/EarningsRow' } }
        categories: { type: array, items: { $ref: '#/components/schemas/EarningsRow' } }

    PropertyOwner:
      type: object
      required: [property_id, name, is_offplatform, property_count]
      properties:
        property_id:
          type: string
          format: uuid
          description: One of the owner's properties, which identifies them in a statement request.
        name: { type: string }
        is_offplatform: { type: boolean }
        property_count: { type: integer }

    PropertyOwnerPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PropertyOwner' } }
        next_cursor: { type: string, nullable: true }

    ImportKind:
      type: string
      enum: [portfolio, catalog]

    ImportRowStatus:
      type: string
      enum: [new, updated, unchanged, needs_pin, invalid]

    ImportRequest:
      type: object
      additionalProperties: false
      required: [file]
      properties:
        file:
          type: string
          format: binary
          description: CSV or XLSX, up to 5 MB and 5,000 rows.
        pins: { type: string, description: A JSON array of `ImportPin`. }

    ImportPin:
      type: object
      required: [address, lat, lng]
      properties:
        address: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }

    ImportProblem:
      type: object
      required: [column, message]
      properties:
        column: { type: string }
        message: { type: string }

    ImportRow:
      type: object
      required: [row_number, status, title, summary, problems]
      properties:
        row_number: { type: integer }
        status: { $ref: '#/components/schemas/ImportRowStatus' }
        title: { type: string }
        summary: { type: string, description: The values as they were read. }
        address: { type: string }
        suggested_place: { $ref: '#/components/schemas/Place' }
        problems: { type: array, items: { $ref: '#/components/schemas/ImportProblem' } }

    ImportResult:
      type: object
      required:
        [
          can_import,
          property_count,
          unit_count,
          lease_count,
          catalog_item_count,
          rows,
          invitation_count,
          ignored_columns,
        ]
      properties:
        can_import: { type: boolean }
        property_count:
          type: integer
          description: This count and those below are of records added or changed.
        unit_count: { type: integer }
        lease_count: { type: integer }
        catalog_item_count: { type: integer }
        rows: { type: array, items: { $ref: '#/components/schemas/ImportRow' } }
        invitation_count: { type: integer, description: The tenants who are invited by email. }
        ignored_columns:
          type: array
          items: { type: string }
          description: Headings that match no column.

    CatalogItem:
      type: object
      required: [id, supplier_id, name, unit, price_kobo, stock]
      properties:
        id: { type: string, format: uuid }
        supplier_id: { type: string, format: uuid }
        name: { type: string }
        unit: { type: string }
        price_kobo: { $ref: '#/components/schemas/Kobo' }
        stock: { type: integer }
        photo: { $ref: '#/components/schemas/Media' }

    CreateCatalogItemRequest:
      type: object
      additionalProperties: false
      required: [name, unit, price_kobo, stock]
      properties:
        id: { type: string, format: uuid }
        name:
          type: string
          minLength: 1
          maxLength: 120
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'
        unit:
          type: string
          minLength: 1
          maxLength: 30
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'
        price_kobo: { $ref: '#/components/schemas/PriceKobo' }
        stock: { type: integer, minimum: 0, maximum: 1000000 }
        photo_id: { type: string, format: uuid }

    UpdateCatalogItemRequest:
      type: object
      additionalProperties: false
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'
        unit:
          type: string
          minLength: 1
          maxLength: 30
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'
        price_kobo: { $ref: '#/components/schemas/PriceKobo' }
        stock: { type: integer, minimum: 0, maximum: 1000000 }
        photo_id: { type: string, format: uuid }
        remove_photo: { type: boolean }

    CatalogItemPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CatalogItem' } }
        next_cursor: { type: string, nullable: true }

    MaterialRequestStatus:
      type: string
      enum: [open, quoted, ordered, cancelled]

    MaterialRequestAction:
      type: string
      enum: [cancel, invite_supplier, send_quote]

    MaterialItemInput:
      type: object
      additionalProperties: false
      required: [name, qty, unit]
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'
        qty: { $ref: '#/components/schemas/Quantity' }
        unit:
          type: string
          minLength: 1
          maxLength: 30
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'

    CreateMaterialRequestRequest:
      type: object
      description: An address without `lat` and `lng` is geocoded. With `job_id` and no address, delivery is to the job.
      additionalProperties: false
      required: [items]
      properties:
        id: { type: string, format: uuid }
        items:
          type: array
          minItems: 1
          maxItems: 50
          items: { $ref: '#/components/schemas/MaterialItemInput' }
        address:
          type: string
          minLength: 1
          maxLength: 300
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        job_id: { type: string, format: uuid }
        invited_supplier_id: { type: string, format: uuid }

    MaterialRequestSummary:
      type: object
      required: [id, title, item_count, status, area_name, quote_count, created_at]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        item_count: { type: integer }
        status: { $ref: '#/components/schemas/MaterialRequestStatus' }
        area_name: { type: string }
        distance_km: { type: integer }
        quote_count: { type: integer }
        own_quote_status: { $ref: '#/components/schemas/QuoteStatus' }
        created_at: { type: string, format: date-time }

    MaterialRequestDetail:
      type: object
      description: A supplier gets no address, point, job or competing quote.
      required:
        [id, title, items, status, area_name, viewer_side, quotes, allowed_actions, created_at]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        items: { type: array, items: { $ref: '#/components/schemas/MaterialItemInput' } }
        status: { $ref: '#/components/schemas/MaterialRequestStatus' }
        area_name: { type: string }
        distance_km: { type: integer }
        address: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        job_id: { type: string, format: uuid }
        order_id: { type: string, format: uuid }
        viewer_side: { $ref: '#/components/schemas/Side' }
        quotes: { type: array, items: { $ref: '#/components/schemas/SupplierQuote' } }
        escrow:
          allOf:
            - { $ref: '#/components/schemas/Escrow' }
          description: The buyer's open checkout.
        allowed_actions:
          type: array
          items: { $ref: '#/components/schemas/MaterialRequestAction' }
        created_at: { type: string, format: date-time }

    CatalogSuggestion:
      type: object
      required: [request_item_index, catalog_items]
      properties:
        request_item_index: { type: integer }
        catalog_items: { type: array, items: { $ref: '#/components/schemas/CatalogItem' } }

    SupplierQuoteItemInput:
      type: object
      additionalProperties: false
      required: [request_item_index, catalog_item_id, qty, unit_kobo]
      properties:
        request_item_index: { type: integer, minimum: 0, maximum: 49 }
        catalog_item_id: { type: string, format: uuid }
        qty: { $ref: '#/components/schemas/Quantity' }
        unit_kobo: { $ref: '#/components/schemas/PriceKobo' }

    CreateSupplierQuoteRequest:
      type: object
      additionalProperties: false
      required: [items, delivery_kobo, delivery_days]
      properties:
        id: { type: string, format: uuid }
        items:
          type: array
          minItems: 1
          maxItems: 50
          items: { $ref: '#/components/schemas/SupplierQuoteItemInput' }
        delivery_kobo: { $ref: '#/components/schemas/NonNegativeKobo' }
        delivery_days: { type: integer, minimum: 0, maximum: 90 }
        valid_until:
          allOf:
            - { $ref: '#/components/schemas/Date' }
          description: Three days from today by default.

    SupplierQuoteItem:
      type: object
      required:
        [request_item_index, catalog_item_id, name, unit, qty, unit_kobo, total_kobo, in_stock]
      properties:
        request_item_index: { type: integer }
        catalog_item_id: { type: string, format: uuid }
        name: { type: string }
        unit: { type: string }
        qty: { $ref: '#/components/schemas/Quantity' }
        unit_kobo: { $ref: '#/components/schemas/Kobo' }
        total_kobo:
          allOf:
            - { $ref: '#/components/schemas/Kobo' }
          description: Zero when the line is out of stock.
        in_stock: { type: boolean }

    SupplierQuote:
      type: object
      required:
        [
          id,
          request_id,
          supplier_id,
          supplier,
          items,
          is_complete,
          delivery_kobo,
          delivery_days,
          total_kobo,
          valid_until,
          status,
          allowed_actions,
          created_at,
        ]
      properties:
        id: { type: string, format: uuid }
        request_id: { type: string, format: uuid }
        supplier_id: { type: string, format: uuid }
        supplier: { $ref: '#/components/schemas/ProfessionalSummary' }
        items: { type: array, items: { $ref: '#/components/schemas/SupplierQuoteItem' } }
        is_complete:
          type: boolean
          description: Every requested line is quoted in full and in stock.
        delivery_kobo: { $ref: '#/components/schemas/Kobo' }
        delivery_days: { type: integer }
        total_kobo: { $ref: '#/components/schemas/Kobo' }
        valid_until: { $ref: '#/components/schemas/Date' }
        status: { $ref: '#/components/schemas/QuoteStatus' }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/QuoteAction' } }
        created_at: { type: string, format: date-time }

    MaterialRequestSummaryPage:
      type: object
      required: [items, next_cursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/MaterialRequestSummary' }
        next_cursor: { type: string, nullable: true }

    CatalogSuggestionPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CatalogSuggestion' } }
        next_cursor: { type: string, nullable: true }

    SupplierQuotePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SupplierQuote' } }
        next_cursor: { type: string, nullable: true }

    OrderStatus:
      type: string
      enum: [pending_payment, paid, dispatched, delivered, received, disputed, expired, cancelled]

    OrderAction:
      type: string
      enum: [dispatch, deliver, confirm, cancel, chat, raise_dispute, rate, view_receipt]

    OrderSummary:
      type: object
      required: [id, title, status, total_kobo, buyer, supplier, area_name, created_at]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        status: { $ref: '#/components/schemas/OrderStatus' }
        total_kobo: { $ref: '#/components/schemas/Kobo' }
        buyer: { $ref: '#/components/schemas/Person' }
        supplier: { $ref: '#/components/schemas/Person' }
        area_name: { type: string }
        created_at: { type: string, format: date-time }

    OrderDetail:
      type: object
      required:
        [
          id,
          title,
          status,
          request_id,
          supplier_quote_id,
          items,
          delivery_kobo,
          delivery_days,
          total_kobo,
          area_name,
          viewer_side,
          buyer,
          supplier,
          escrow,
          reviews,
          allowed_actions,
          created_at,
        ]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        status: { $ref: '#/components/schemas/OrderStatus' }
        request_id: { type: string, format: uuid }
        supplier_quote_id: { type: string, format: uuid }
        job_id:
          type: string
          format: uuid
          description: The job whose payment funded this order.
        items: { type: array, items: { $ref: '#/components/schemas/SupplierQuoteItem' } }
        delivery_kobo: { $ref: '#/components/schemas/Kobo' }
        delivery_days: { type: integer }
        total_kobo: { $ref: '#/components/schemas/Kobo' }
        area_name: { type: string }
        address: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        viewer_side: { $ref: '#/components/schemas/Side' }
        buyer: { $ref: '#/components/schemas/Contact' }
        supplier: { $ref: '#/components/schemas/Contact' }
        escrow: { $ref: '#/components/schemas/Escrow' }
        thread_id: { type: string, format: uuid }
        delivery_photo: { $ref: '#/components/schemas/Media' }
        cancellation_reason: { type: string }
        reviews: { type: array, items: { $ref: '#/components/schemas/Review' } }
        allowed_actions: { type: array, items: { $ref: '#/components/schemas/OrderAction' } }
        dispatched_at: { type: string, format: date-time }
        delivered_at: { type: string, format: date-time }
        created_at: { type: string, format: date-time }

    DeliverOrderRequest:
      type: object
      additionalProperties: false
      required: [photo_id]
      properties:
        photo_id: { type: string, format: uuid }

    OrderSummaryPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OrderSummary' } }
        next_cursor: { type: string, nullable: true }

    Admin:
      type: object
      required: [id, email, name]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        name: { type: string }

    AdminSession:
      type: object
      required: [token, admin]
      properties:
        token: { type: string }
        admin: { $ref: '#/components/schemas/Admin' }

    LedgerAudit:
      type: object
      required: [finished_at, problems]
      properties:
        finished_at: { type: string, format: date-time }
        problems: { type: array, items: { type: string } }

    Dashboard:
      type: object
      required:
        [
          verification_count,
          advance_count,
          dispute_count,
          unconfirmed_count,
          unmatched_credit_count,
          payout_count,
          escrow_kobo,
          wallet_kobo,
          pending_withdrawal_kobo,
          has_bank_transfer_gateway,
        ]
      properties:
        verification_count: { type: integer }
        advance_count: { type: integer }
        dispute_count: { type: integer }
        unconfirmed_count: { type: integer }
        unmatched_credit_count: { type: integer }
        payout_count: { type: integer }
        escrow_kobo: { $ref: '#/components/schemas/Kobo' }
        wallet_kobo: { $ref: '#/components/schemas/Kobo' }
        pending_withdrawal_kobo: { $ref: '#/components/schemas/Kobo' }
        has_bank_transfer_gateway: { type: boolean }
        ledger_audit: { $ref: '#/components/schemas/LedgerAudit' }

    UserRecord:
      type: object
      required: [id, name, email, phone, roles, wallet_balance_kobo, created_at]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        email: { type: string }
        phone: { type: string }
        roles: { type: array, items: { $ref: '#/components/schemas/Role' } }
        wallet_balance_kobo: { $ref: '#/components/schemas/Kobo' }
        deletion_requested_at: { type: string, format: date-time }
        created_at: { type: string, format: date-time }

    VerificationCase:
      type: object
      required: [user, profile, submitted_at]
      properties:
        user: { $ref: '#/components/schemas/UserRecord' }
        profile: { $ref: '#/components/schemas/ProfessionalProfile' }
        submitted_at: { type: string, format: date-time }

    AdvanceCase:
      type: object
      required: [advance, escrow, labour_kobo, limit_kobo]
      properties:
        advance: { $ref: '#/components/schemas/Advance' }
        escrow: { $ref: '#/components/schemas/Escrow' }
        labour_kobo: { $ref: '#/components/schemas/Kobo' }
        limit_kobo: { $ref: '#/components/schemas/Kobo' }

    DisputeSummary:
      type: object
      required: [id, status, reason, escrow, created_at]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/DisputeStatus' }
        reason: { type: string }
        escrow: { $ref: '#/components/schemas/Escrow' }
        created_at: { type: string, format: date-time }

    UnconfirmedEscrow:
      type: object
      required: [escrow, confirmation_requested_at]
      properties:
        escrow: { $ref: '#/components/schemas/Escrow' }
        confirmation_requested_at: { type: string, format: date-time }

    CaseEvent:
      type: object
      required: [title, at]
      properties:
        title: { type: string }
        actor_name: { type: string }
        note: { type: string }
        photo: { $ref: '#/components/schemas/Media' }
        at: { type: string, format: date-time }

    EscrowCase:
      type: object
      description: What an admin needs to decide a dispute or an unconfirmed job or order.
      required:
        [
          escrow,
          description,
          address,
          client,
          professional,
          photos,
          items,
          timeline,
          is_awaiting_review,
        ]
      properties:
        escrow: { $ref: '#/components/schemas/Escrow' }
        description: { type: string }
        address: { type: string }
        client: { $ref: '#/components/schemas/UserRecord' }
        professional: { $ref: '#/components/schemas/UserRecord' }
        photos: { type: array, items: { $ref: '#/components/schemas/Media' } }
        items: { type: array, items: { $ref: '#/components/schemas/QuoteItem' } }
        timeline: { type: array, items: { $ref: '#/components/schemas/CaseEvent' } }
        dispute: { $ref: '#/components/schemas/Dispute' }
        is_awaiting_review: { type: boolean }

    ResolveDisputeRequest:
      type: object
      additionalProperties: false
      required: [resolution_kobo_to_client, note]
      properties:
        resolution_kobo_to_client: { $ref: '#/components/schemas/NonNegativeKobo' }
        note:
          type: string
          minLength: 1
          maxLength: 2000
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'

    JobRecord:
      type: object
      required: [id, title, status, area_name, requester, created_at]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        status: { $ref: '#/components/schemas/JobStatus' }
        area_name: { type: string }
        requester: { $ref: '#/components/schemas/Person' }
        escrow_id: { type: string, format: uuid }
        created_at: { type: string, format: date-time }

    LookupResult:
      type: object
      required: [users, jobs, escrows]
      properties:
        users: { type: array, items: { $ref: '#/components/schemas/UserRecord' } }
        jobs: { type: array, items: { $ref: '#/components/schemas/JobRecord' } }
        escrows: { type: array, items: { $ref: '#/components/schemas/Escrow' } }

    TransferKind:
      type: string
      enum: [deposit, advance, release, refund, withdrawal, withdrawal_reversal]

    LedgerAccountKind:
      type: string
      enum: [gateway, escrow, wallet]

    LedgerAccount:
      type: object
      required: [kind, name]
      properties:
        kind: { $ref: '#/components/schemas/LedgerAccountKind' }
        id: { type: string, format: uuid }
        name: { type: string }

    LedgerTransfer:
      type: object
      required: [id, kind, source, destination, amount_kobo, idempotency_key, created_at]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/TransferKind' }
        source: { $ref: '#/components/schemas/LedgerAccount' }
        destination: { $ref: '#/components/schemas/LedgerAccount' }
        amount_kobo: { $ref: '#/components/schemas/Kobo' }
        idempotency_key: { type: string }
        created_at: { type: string, format: date-time }

    AuditEntry:
      type: object
      required: [id, admin, action, subject_id, created_at]
      properties:
        id: { type: string, format: uuid }
        admin: { $ref: '#/components/schemas/Admin' }
        action: { type: string }
        subject_id: { type: string, format: uuid }
        amount_kobo: { $ref: '#/components/schemas/Kobo' }
        created_at: { type: string, format: date-time }

    BankCreditStatus:
      type: string
      enum: [matched, unmatched, voided]

    BankCredit:
      type: object
      description: Money that an admin saw arrive in the operator's bank account.
      required: [id, bank_transaction_id, reference, amount_kobo, status, recorded_by, created_at]
      properties:
        id: { type: string, format: uuid }
        bank_transaction_id: { type: string }
        reference: { type: string }
        amount_kobo: { $ref: '#/components/schemas/Kobo' }
        expected_kobo:
          allOf:
            - { $ref: '#/components/schemas/Kobo' }
          description: The checkout's amount. Absent when the reference is unknown.
        status: { $ref: '#/components/schemas/BankCreditStatus' }
        recorded_by: { $ref: '#/components/schemas/Admin' }
        decided_by: { $ref: '#/components/schemas/Admin' }
        created_at: { type: string, format: date-time }

    RecordBankCreditRequest:
      type: object
      additionalProperties: false
      required: [bank_transaction_id, reference, amount_kobo]
      properties:
        bank_transaction_id:
          type: string
          minLength: 1
          maxLength: 100
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'
        reference:
          type: string
          minLength: 1
          maxLength: 200
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'
        amount_kobo: { $ref: '#/components/schemas/PositiveKobo' }

    MatchBankCreditRequest:
      type: object
      additionalProperties: false
      required: [reference]
      properties:
        reference:
          type: string
          minLength: 1
          maxLength: 200
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'

    BankPayout:
      type: object
      required: [id, amount_kobo, bank_account, status, created_at]
      properties:
        id: { type: string, format: uuid }
        amount_kobo: { $ref: '#/components/schemas/Kobo' }
        bank_account: { $ref: '#/components/schemas/BankAccount' }
        status: { $ref: '#/components/schemas/PayoutStatus' }
        bank_transaction_id: { type: string }
        failure_reason: { type: string }
        created_at: { type: string, format: date-time }
        claimed_by:
          allOf:
            - { $ref: '#/components/schemas/Admin' }
          description: Who is sending it. Nobody else gets its full account number.
        claimed_at: { type: string, format: date-time }

    MarkPayoutPaidRequest:
      type: object
      additionalProperties: false
      required: [bank_transaction_id]
      properties:
        bank_transaction_id:
          type: string
          minLength: 1
          maxLength: 100
          pattern: '[^\s\p{Z}\p{Cc}\p{Cf}]'

    VerificationCasePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/VerificationCase' } }
        next_cursor: { type: string, nullable: true }

    AdvanceCasePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AdvanceCase' } }
        next_cursor: { type: string, nullable: true }

    DisputeSummaryPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DisputeSummary' } }
        next_cursor: { type: string, nullable: true }

    UnconfirmedEscrowPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UnconfirmedEscrow' } }
        next_cursor: { type: string, nullable: true }

    LedgerTransferPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LedgerTransfer' } }
        next_cursor: { type: string, nullable: true }

    AuditEntryPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        next_cursor: { type: string, nullable: true }

    BankCreditPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BankCredit' } }
        next_cursor: { type: string, nullable: true }

    BankPayoutPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BankPayout' } }
        next_cursor: { type: string, nullable: true }
